export const hereditaryDiseases = `
name|gene|fact|offers # offers|inheritance
# sequence family|Болезнь развивается, когда изменены обе копии гена; одна изменённая копия обычно означает носительство~The disease needs both copies of the gene to be altered; one altered copy usually means a carrier
Муковисцидоз~Cystic fibrosis|CFTR|густой секрет повреждает лёгкие и поджелудочную железу~thick secretions damage the lungs and pancreas|common sequence family
Фенилкетонурия~Phenylketonuria|PAH|накапливается фенилаланин, вредный для мозга~phenylalanine builds up and harms the brain|common sequence family
Спинальная мышечная атрофия~Spinal muscular atrophy|SMN1|гибнут двигательные нейроны спинного мозга~motor neurons of the spinal cord are lost|copies sequence
Наследственная тугоухость~Hereditary hearing loss|GJB2|слух обычно снижен с рождения~hearing is usually reduced from birth|common sequence family
Галактоземия~Galactosaemia|GALT|организм не усваивает галактозу молока~the body cannot process the galactose of milk|common sequence
Болезнь Вильсона~Wilson disease|ATP7B|медь накапливается в печени и мозге~copper builds up in the liver and brain|common sequence family
Врождённая дисфункция коры надпочечников~Congenital adrenal hyperplasia|CYP21A2|не хватает кортизола и образуется избыток андрогенов~cortisol is lacking and androgens are in excess|common sequence copies
Дефицит альфа-1-антитрипсина~Alpha-1 antitrypsin deficiency|SERPINA1|рано развивается эмфизема и страдает печень~emphysema comes early and the liver suffers|common sequence
Семейная средиземноморская лихорадка~Familial Mediterranean fever|MEFV|повторяются приступы лихорадки с болью в животе~attacks of fever and abdominal pain recur|common sequence family
Болезнь Гоше~Gaucher disease|GBA1|увеличиваются селезёнка и печень, страдают кости~the spleen and liver enlarge and bones suffer|common sequence
Болезнь Тея — Сакса~Tay–Sachs disease|HEXA|в нейронах накапливаются ганглиозиды~gangliosides build up in neurons|common sequence
Болезнь Помпе~Pompe disease|GAA|гликоген накапливается в мышцах и сердце~glycogen builds up in the muscles and heart
Болезнь Ниманна — Пика, типы A и B~Niemann–Pick disease types A and B|SMPD1|в органах накапливается сфингомиелин~sphingomyelin builds up in the organs
Болезнь Ниманна — Пика, тип C~Niemann–Pick disease type C|NPC1|нарушен перенос холестерина внутри клеток~cholesterol transport inside cells fails
Болезнь Краббе~Krabbe disease|GALC|разрушается миелин нервной системы~the myelin of the nervous system breaks down
Метахроматическая лейкодистрофия~Metachromatic leukodystrophy|ARSA|сульфатиды повреждают миелин~sulfatides damage myelin
Мукополисахаридоз I типа~Mucopolysaccharidosis type I|IDUA|в тканях накапливаются гликозаминогликаны~glycosaminoglycans build up in tissues
Болезнь Канавана~Canavan disease|ASPA|в младенчестве поражается белое вещество мозга~the brain's white matter is damaged in infancy
Дефицит MCAD~MCAD deficiency|ACADM|голодание вызывает опасную гипогликемию~fasting causes dangerously low blood sugar|common sequence
Дефицит LCHAD~LCHAD deficiency|HADHA|не окисляются длинноцепочечные жирные кислоты~long-chain fatty acids are not oxidised|common sequence
Дефицит биотинидазы~Biotinidase deficiency|BTD|нехватка биотина вызывает судороги и сыпь~a lack of biotin causes seizures and rash
Тирозинемия I типа~Tyrosinaemia type I|FAH|продукты обмена тирозина повреждают печень и почки~tyrosine products damage the liver and kidneys
Гомоцистинурия~Homocystinuria|CBS|возникают тромбозы и подвывих хрусталика~thrombosis and lens dislocation occur
Глутаровая ацидурия I типа~Glutaric aciduria type I|GCDH|при инфекциях повреждаются базальные ядра мозга~infections trigger damage to the basal ganglia
Наследственная непереносимость фруктозы~Hereditary fructose intolerance|ALDOB|фруктоза вызывает рвоту и гипогликемию~fructose causes vomiting and low blood sugar|common sequence
Гликогеноз Ia типа~Glycogen storage disease type Ia|G6PC1|печень не высвобождает глюкозу~the liver cannot release glucose
Болезнь Мак-Ардла~McArdle disease|PYGM|мышцы не используют гликоген при нагрузке~muscles cannot use glycogen during exercise
Синдром Смита — Лемли — Опица~Smith–Lemli–Opitz syndrome|DHCR7|нарушен синтез холестерина~cholesterol synthesis is impaired
Синдром Ниймеген~Nijmegen breakage syndrome|NBN|микроцефалия сочетается с иммунодефицитом~a small head comes with immune deficiency|common sequence
Атаксия-телеангиэктазия~Ataxia-telangiectasia|ATM|нарушены координация и иммунитет~coordination and immunity are impaired
Атаксия Фридрейха~Friedreich ataxia|FXN|нарушается координация и страдает сердце~coordination fails and the heart suffers|repeats sequence
Синдром Пендреда~Pendred syndrome|SLC26A4|тугоухость сочетается с зобом~hearing loss comes with a goitre
Синдром Ушера IIA типа~Usher syndrome type IIA|USH2A|тугоухость сочетается с пигментным ретинитом~hearing loss comes with retinitis pigmentosa
Болезнь Штаргардта~Stargardt disease|ABCA4|в молодости снижается центральное зрение~central vision declines in youth|common sequence
Глазокожный альбинизм I типа~Oculocutaneous albinism type I|TYR|нарушено образование меланина~melanin production is impaired
Бета-талассемия~Beta thalassaemia|HBB|образуется мало бета-цепей гемоглобина~too few beta chains of haemoglobin are made|common sequence family
Синдром Швахмана — Даймонда~Shwachman–Diamond syndrome|SBDS|страдают поджелудочная железа и костный мозг~the pancreas and bone marrow are affected
Аутосомно-рецессивный поликистоз почек~Autosomal recessive polycystic kidney disease|PKHD1|кисты почек сочетаются с фиброзом печени~kidney cysts come with liver fibrosis
Аутоиммунный полигландулярный синдром I типа~Autoimmune polyglandular syndrome type I|AIRE|иммунная система поражает эндокринные железы~the immune system attacks endocrine glands
Дефицит мевалонаткиназы~Mevalonate kinase deficiency|MVK|с раннего детства повторяются приступы лихорадки~fevers recur from early childhood
Цистиноз~Cystinosis|CTNS|цистин накапливается в почках и роговице~cystine builds up in the kidneys and cornea
Остеопетроз~Osteopetrosis|TCIRG1|кости уплотняются и вытесняют костный мозг~bones thicken and crowd out the marrow|common sequence
# sequence family|Для болезни или повышенного риска достаточно одной изменённой копии гена; ребёнку она передаётся с вероятностью 50%~One altered copy of the gene is enough for the disease or a raised risk; each child has a 50% chance of inheriting it
Семейная гиперхолестеринемия~Familial hypercholesterolaemia|LDLR|холестерин ЛПНП высок с рождения~LDL cholesterol is high from birth|sequence copies family
Семейная гиперхолестеринемия~Familial hypercholesterolaemia|APOB|частицы ЛПНП плохо связываются с рецептором~LDL particles bind their receptor poorly|common family
Семейная гиперхолестеринемия~Familial hypercholesterolaemia|PCSK9|рецепторы ЛПНП разрушаются слишком быстро~LDL receptors are destroyed too fast
Наследственный рак молочной железы и яичников~Hereditary breast and ovarian cancer|BRCA1|нарушена репарация ДНК и опухоли возникают раньше обычного~DNA repair is impaired and tumours arise early|sequence copies family
Наследственный рак молочной железы и яичников~Hereditary breast and ovarian cancer|BRCA2|повышен также риск рака простаты и поджелудочной железы~the risk of prostate and pancreatic cancer is also raised|sequence copies family
Наследственный рак молочной железы~Hereditary breast cancer|PALB2|нарушена работа белка-партнёра BRCA2~the partner protein of BRCA2 fails
Синдром Линча~Lynch syndrome|MLH1|повышен риск рака толстой кишки и эндометрия~the risk of bowel and endometrial cancer is raised|sequence copies family
Синдром Линча~Lynch syndrome|MSH2|повышен риск рака кишки, эндометрия и мочевых путей~the risk of bowel, endometrial and urinary tract cancer is raised|sequence copies family
Синдром Линча~Lynch syndrome|MSH6|повышен риск рака эндометрия и толстой кишки~the risk of endometrial and bowel cancer is raised
Семейный аденоматозный полипоз~Familial adenomatous polyposis|APC|в толстой кишке растёт множество полипов~many polyps grow in the large bowel
Синдром Ли — Фраумени~Li–Fraumeni syndrome|TP53|с детства повышен риск разных опухолей~the risk of many tumours is raised from childhood
Синдром Пейтца — Егерса~Peutz–Jeghers syndrome|STK11|полипы кишечника сочетаются с пятнами на губах~bowel polyps come with spots on the lips
Синдром Коудена~Cowden syndrome|PTEN|образуются множественные гамартомы~multiple hamartomas form
Наследственный диффузный рак желудка~Hereditary diffuse gastric cancer|CDH1|повышен также риск долькового рака молочной железы~the risk of lobular breast cancer is also raised
Семейная меланома~Familial melanoma|CDKN2A|повышен также риск рака поджелудочной железы~the risk of pancreatic cancer is also raised
Множественная эндокринная неоплазия 1 типа~Multiple endocrine neoplasia type 1|MEN1|возникают опухоли паращитовидных желёз, гипофиза и поджелудочной железы~parathyroid, pituitary and pancreatic tumours arise
Множественная эндокринная неоплазия 2 типа~Multiple endocrine neoplasia type 2|RET|высок риск медуллярного рака щитовидной железы~the risk of medullary thyroid cancer is high|common sequence family
Болезнь Гиппеля — Линдау~Von Hippel–Lindau disease|VHL|возникают сосудистые опухоли и рак почки~vascular tumours and kidney cancer arise
Наследственная ретинобластома~Hereditary retinoblastoma|RB1|в раннем детстве возникает опухоль сетчатки~a retinal tumour arises in early childhood
Наследственная параганглиома~Hereditary paraganglioma|SDHB|возникают опухоли, способные выделять катехоламины~tumours arise that can release catecholamines
Нейрофиброматоз 1 типа~Neurofibromatosis type 1|NF1|появляются кофейные пятна и нейрофибромы~café-au-lait spots and neurofibromas appear|sequence copies family
Туберозный склероз~Tuberous sclerosis|TSC2|в мозге, коже и почках растут доброкачественные опухоли~benign tumours grow in the brain, skin and kidneys
Синдром Марфана~Marfan syndrome|FBN1|ослаблена соединительная ткань и расширяется аорта~connective tissue is weak and the aorta widens
Сосудистый синдром Элерса — Данло~Vascular Ehlers–Danlos syndrome|COL3A1|стенки артерий и кишечника склонны к разрывам~artery and bowel walls are prone to rupture
Несовершенный остеогенез~Osteogenesis imperfecta|COL1A1|кости ломаются от небольшой нагрузки~bones break under little force
Ахондроплазия~Achondroplasia|FGFR3|замедлен рост длинных костей~the long bones grow slowly|common
Гипертрофическая кардиомиопатия~Hypertrophic cardiomyopathy|MYH7|изменён миозин и утолщается стенка сердца~myosin is altered and the heart wall thickens
Гипертрофическая кардиомиопатия~Hypertrophic cardiomyopathy|MYBPC3|изменён миозинсвязывающий белок и утолщается стенка сердца~a myosin-binding protein is altered and the heart wall thickens
Синдром удлинённого QT 1 типа~Long QT syndrome type 1|KCNQ1|нагрузка и плавание могут вызвать аритмию~exercise and swimming can trigger arrhythmia
Синдром удлинённого QT 2 типа~Long QT syndrome type 2|KCNH2|резкий звук или испуг могут вызвать аритмию~a sudden noise or fright can trigger arrhythmia
Синдром Бругада~Brugada syndrome|SCN5A|аритмии возникают во сне и при лихорадке~arrhythmias occur in sleep and fever
Транстиретиновый амилоидоз~Transthyretin amyloidosis|TTR|амилоид откладывается в нервах и сердце~amyloid is laid down in the nerves and heart
Аутосомно-доминантный поликистоз почек~Autosomal dominant polycystic kidney disease|PKD1|в почках с возрастом растут кисты~kidney cysts grow with age
Диабет MODY2~MODY2 diabetes|GCK|глюкоза натощак немного повышена всю жизнь~fasting glucose is mildly raised for life
Диабет MODY3~MODY3 diabetes|HNF1A|секреция инсулина снижается в молодом возрасте~insulin secretion falls at a young age
Наследственный панкреатит~Hereditary pancreatitis|PRSS1|приступы панкреатита начинаются в детстве~attacks of pancreatitis begin in childhood|common sequence
Наследственный ангиоотёк~Hereditary angioedema|SERPING1|повторяются отёки без крапивницы~swelling recurs without hives
Острая перемежающаяся порфирия~Acute intermittent porphyria|HMBS|возникают приступы боли в животе и слабости~attacks of abdominal pain and weakness occur
Синдром CADASIL~CADASIL|NOTCH3|мигрень сочетается с ранними инсультами~migraine comes with early strokes
Синдром Нунан~Noonan syndrome|PTPN11|низкий рост сочетается с пороком сердца~short stature comes with a heart defect
Синдром Драве~Dravet syndrome|SCN1A|тяжёлые судороги начинаются на первом году жизни~severe seizures begin in the first year
Болезнь Шарко — Мари — Тута 1A типа~Charcot–Marie–Tooth disease type 1A|PMP22|постепенно слабеют мышцы стоп и кистей~the muscles of the feet and hands slowly weaken|copies
Торсионная дистония~Torsion dystonia|TOR1A|с детства возникают непроизвольные сокращения мышц~involuntary muscle contractions begin in childhood|common
Болезнь Гентингтона~Huntington disease|HTT|нарастают непроизвольные движения и нарушения мышления~involuntary movements and thinking problems progress|repeats
Миотоническая дистрофия 1 типа~Myotonic dystrophy type 1|DMPK|мышцы слабеют и медленно расслабляются~muscles weaken and are slow to relax|repeats
Миотоническая дистрофия 2 типа~Myotonic dystrophy type 2|CNBP|болят и слабеют мышцы бёдер и плеч~the thigh and shoulder muscles ache and weaken|repeats
Спиноцеребеллярная атаксия 1 типа~Spinocerebellar ataxia type 1|ATXN1|нарушаются походка и речь~gait and speech deteriorate|repeats
Спиноцеребеллярная атаксия 2 типа~Spinocerebellar ataxia type 2|ATXN2|нарушается походка и замедляются движения глаз~gait deteriorates and eye movements slow|repeats
Спиноцеребеллярная атаксия 3 типа~Spinocerebellar ataxia type 3|ATXN3|шаткость сочетается со скованностью мышц~unsteadiness comes with muscle stiffness|repeats
Окулофарингеальная миодистрофия~Oculopharyngeal muscular dystrophy|PABPN1|опускаются веки и затрудняется глотание~the eyelids droop and swallowing becomes hard|repeats
# sequence family|Ген находится в X-хромосоме, поэтому значение результата зависит от пола~The gene is on the X chromosome, so what the result means depends on sex
Миодистрофия Дюшенна и Беккера~Duchenne and Becker muscular dystrophy|DMD|мышцы разрушаются из-за нехватки дистрофина~muscles break down for lack of dystrophin|copies sequence family
Гемофилия A~Haemophilia A|F8|нехватка фактора VIII вызывает кровотечения~a lack of factor VIII causes bleeding|common sequence family
Гемофилия B~Haemophilia B|F9|нехватка фактора IX вызывает кровотечения~a lack of factor IX causes bleeding
Синдром ломкой X-хромосомы~Fragile X syndrome|FMR1|задерживается развитие речи и интеллекта~speech and intellectual development are delayed|repeats
Болезнь Фабри~Fabry disease|GLA|страдают почки, сердце и нервы~the kidneys, heart and nerves are affected
Дефицит глюкозо-6-фосфатдегидрогеназы~Glucose-6-phosphate dehydrogenase deficiency|G6PD|некоторые лекарства и бобы разрушают эритроциты~some medicines and broad beans destroy red cells
Адренолейкодистрофия~Adrenoleukodystrophy|ABCD1|поражаются миелин и надпочечники~myelin and the adrenal glands are damaged
Синдром Альпорта~Alport syndrome|COL4A5|нефрит сочетается с тугоухостью~nephritis comes with hearing loss
Синдром Ретта~Rett syndrome|MECP2|ребёнок теряет освоенные речь и навыки~a child loses acquired speech and skills|sequence copies
Синдром Вискотта — Олдрича~Wiskott–Aldrich syndrome|WAS|экзема сочетается с инфекциями и нехваткой тромбоцитов~eczema comes with infections and low platelets
Агаммаглобулинемия Брутона~X-linked agammaglobulinaemia|BTK|почти не образуются антитела~almost no antibodies are made
Мукополисахаридоз II типа~Mucopolysaccharidosis type II|IDS|гликозаминогликаны повреждают суставы, сердце и мозг~glycosaminoglycans damage the joints, heart and brain
Гипофосфатемический рахит~Hypophosphataemic rickets|PHEX|почки теряют фосфат и искривляются кости~the kidneys lose phosphate and bones bend
# sequence family|Наследование рецессивное: у двух носителей вероятность рождения больного ребёнка равна 25%~Inheritance is recessive: two carriers have a 25% chance of an affected child
Болезнь кленового сиропа~Maple syrup urine disease|BCKDHB|накапливаются лейцин и родственные аминокислоты~leucine and related amino acids build up
Метилмалоновая ацидемия~Methylmalonic acidaemia|MMUT|возникают кризы с рвотой и ацидозом~crises of vomiting and acidosis occur
Пропионовая ацидемия~Propionic acidaemia|PCCA|возникают кризы с ацидозом и высоким аммиаком~crises of acidosis and high ammonia occur
Изовалериановая ацидемия~Isovaleric acidaemia|IVD|нарушен распад лейцина~leucine breakdown is impaired
Цитруллинемия I типа~Citrullinaemia type I|ASS1|в крови накапливается аммиак~ammonia builds up in the blood
Дефицит VLCAD~VLCAD deficiency|ACADVL|голодание и нагрузка повреждают мышцы и сердце~fasting and exercise damage the muscles and heart
Первичный дефицит карнитина~Primary carnitine deficiency|SLC22A5|карнитин теряется с мочой~carnitine is lost in urine
Алкаптонурия~Alkaptonuria|HGD|темнеет моча и разрушаются суставы~urine darkens and joints wear out
Мукополисахаридоз IIIA типа~Mucopolysaccharidosis type IIIA|SGSH|гепарансульфат повреждает мозг~heparan sulfate damages the brain
Мукополисахаридоз IVA типа~Mucopolysaccharidosis type IVA|GALNS|деформируется скелет при сохранном интеллекте~the skeleton deforms while intellect is spared
Мукополисахаридоз VI типа~Mucopolysaccharidosis type VI|ARSB|страдают суставы, роговица и клапаны сердца~the joints, cornea and heart valves are affected
Нейрональный цероидный липофусциноз 2 типа~Neuronal ceroid lipofuscinosis type 2|TPP1|у ребёнка появляются судороги и теряются навыки~a child develops seizures and loses skills
Синдром Криглера — Найяра~Crigler–Najjar syndrome|UGT1A1|непрямой билирубин очень высок с рождения~indirect bilirubin is very high from birth
Семейный внутрипечёночный холестаз 2 типа~Familial intrahepatic cholestasis type 2|ABCB11|жёлчные кислоты задерживаются в печени~bile acids are retained in the liver
Синдром Гительмана~Gitelman syndrome|SLC12A3|почки теряют калий и магний~the kidneys lose potassium and magnesium
Первичная гипероксалурия I типа~Primary hyperoxaluria type I|AGXT|оксалаты откладываются в почках~oxalate is laid down in the kidneys
Стероидрезистентный нефротический синдром~Steroid-resistant nephrotic syndrome|NPHS2|почечный фильтр пропускает белок~the kidney filter leaks protein
Анемия Фанкони~Fanconi anaemia|FANCA|истощается костный мозг~the bone marrow fails
Поясно-конечностная миодистрофия R1~Limb-girdle muscular dystrophy R1|CAPN3|слабеют мышцы таза и плеч~the hip and shoulder muscles weaken
Дисферлинопатия~Dysferlinopathy|DYSF|нарушено восстановление мышечных мембран~muscle membrane repair fails
Ранняя болезнь Паркинсона~Early-onset Parkinson disease|PRKN|скованность и тремор появляются в молодости~stiffness and tremor begin in youth
Дистрофия сетчатки~Retinal dystrophy|RPE65|с детства ухудшается сумеречное зрение~night vision declines from childhood
Синдром Вольфрама~Wolfram syndrome|WFS1|диабет сочетается с атрофией зрительных нервов~diabetes comes with optic atrophy
Первичная цилиарная дискинезия~Primary ciliary dyskinesia|DNAH5|реснички не очищают дыхательные пути~cilia fail to clear the airways
MUTYH-ассоциированный полипоз~MUTYH-associated polyposis|MUTYH|в толстой кишке растут аденомы~adenomas grow in the large bowel
# sequence family|Наследование доминантное, но проявления различаются даже в одной семье~Inheritance is dominant, but signs vary even within a family
Синдром Лоеса — Дитца~Loeys–Dietz syndrome|TGFBR2|рано возникают аневризмы артерий~arterial aneurysms form early
Классический синдром Элерса — Данло~Classical Ehlers–Danlos syndrome|COL5A1|кожа и связки чрезмерно растяжимы~skin and ligaments are overly stretchy
Синдром Стиклера~Stickler syndrome|COL2A1|страдают сетчатка, слух и суставы~the retina, hearing and joints are affected
Синдром Алажилля~Alagille syndrome|JAG1|недоразвиты жёлчные протоки~the bile ducts are underdeveloped
Болезнь Рандю — Ослера~Hereditary haemorrhagic telangiectasia|ENG|расширенные сосуды часто кровоточат~widened vessels often bleed
Наследственный сфероцитоз~Hereditary spherocytosis|ANK1|эритроциты разрушаются в селезёнке~red cells are destroyed in the spleen
Наследственный дефицит антитромбина~Hereditary antithrombin deficiency|SERPINC1|высок риск венозных тромбозов~the risk of venous thrombosis is high
Врождённая нейтропения~Congenital neutropenia|ELANE|нехватка нейтрофилов ведёт к инфекциям~a lack of neutrophils leads to infections
Криопирин-ассоциированный синдром~Cryopyrin-associated periodic syndrome|NLRP3|повторяются лихорадка и сыпь~fever and rash recur
Дилатационная кардиомиопатия~Dilated cardiomyopathy|LMNA|сердце расширяется и нарушается его проводимость~the heart dilates and its conduction fails
Аритмогенная кардиомиопатия~Arrhythmogenic cardiomyopathy|PKP2|миокард замещается рубцовой и жировой тканью~heart muscle is replaced by scar and fat
Злокачественная гипертермия~Malignant hyperthermia|RYR1|некоторые средства для наркоза вызывают опасный криз~some anaesthetics cause a dangerous crisis
Спастическая параплегия 4 типа~Spastic paraplegia type 4|SPAST|нарастает скованность ног~the legs grow stiff
Семейная болезнь Альцгеймера~Familial Alzheimer disease|PSEN1|память ухудшается уже в среднем возрасте~memory declines in middle age
Синдром Бёрта — Хогга — Дюбе~Birt–Hogg–Dubé syndrome|FLCN|возникают кисты лёгких и опухоли почек~lung cysts and kidney tumours arise
Синдром Горлина~Gorlin syndrome|PTCH1|возникают множественные базалиомы~multiple basal cell cancers arise
Семейная гипокальциурическая гиперкальциемия~Familial hypocalciuric hypercalcaemia|CASR|кальций крови немного повышен всю жизнь~blood calcium is mildly raised for life
Аниридия~Aniridia|PAX6|недоразвита радужка глаза~the iris is underdeveloped
Синдром Ваарденбурга~Waardenburg syndrome|PAX3|тугоухость сочетается с нарушением пигментации~hearing loss comes with altered pigmentation
Множественные остеохондромы~Multiple osteochondromas|EXT1|на костях растут хрящевые выросты~cartilage-capped growths form on bones
# sequence family|Болезнь сцеплена с X-хромосомой и у мужчин обычно протекает тяжелее~The condition is X-linked and is usually more severe in males
Дефицит орнитинтранскарбамилазы~Ornithine transcarbamylase deficiency|OTC|приступами повышается аммиак~ammonia rises in attacks
Синдром Лёша — Нихена~Lesch–Nyhan syndrome|HPRT1|избыток мочевой кислоты сочетается с поражением мозга~excess uric acid comes with brain involvement
Хроническая гранулематозная болезнь~Chronic granulomatous disease|CYBB|нейтрофилы плохо убивают микробы~neutrophils kill microbes poorly
Болезнь Менкеса~Menkes disease|ATP7A|тканям не хватает меди~tissues lack copper
Ювенильный ретиношизис~Juvenile retinoschisis|RS1|расслаивается сетчатка~the retina splits into layers
Болезнь Кеннеди~Kennedy disease|AR|медленно слабеют мышцы конечностей и глотки~limb and throat muscles slowly weaken|repeats
`;
