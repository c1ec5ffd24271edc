export const autoantibodies = `
target|offers|fact|synonyms # roubles|when
# 1450|Боль в суставах, сыпь, сухость глаз или другие признаки системной болезни~Joint pain, rash, dry eyes or other signs of a systemic disease
ядерным антигенам~nuclear antigens|IgG|при волчанке и других болезнях соединительной ткани~in lupus and other connective tissue diseases|АНА, ANA, антинуклеарные антитела
клеткам HEp-2 (антинуклеарный фактор)~HEp-2 cells (antinuclear factor)|IgG|при большинстве системных болезней соединительной ткани~in most systemic connective tissue diseases|АНФ
экстрагируемым ядерным антигенам~extractable nuclear antigens|IgG|при волчанке, синдроме Шёгрена и склеродермии~in lupus, Sjögren syndrome and scleroderma|ENA
односпиральной ДНК~single-stranded DNA|IgG|при лекарственной волчанке и очаговой склеродермии~in drug-induced lupus and localised scleroderma
нуклеосомам~nucleosomes|IgG|при волчанке, особенно с нефритом~in lupus, especially with nephritis
гистонам~histones|IgG|при лекарственной волчанке~in drug-induced lupus
антигену Sm~Sm antigen|IgG|почти только при системной красной волчанке~almost only in systemic lupus
U1-RNP|IgG|при смешанном заболевании соединительной ткани~in mixed connective tissue disease
SS-A (Ro60)|IgG|при синдроме Шёгрена и волчанке~in Sjögren syndrome and lupus
Ro52|IgG|при миозитах и синдроме Шёгрена~in myositis and Sjögren syndrome
SS-B (La)|IgG|при синдроме Шёгрена~in Sjögren syndrome
рибосомальному белку P~ribosomal P protein|IgG|при системной красной волчанке~in systemic lupus
PCNA|IgG|у небольшой части больных волчанкой~in a small share of people with lupus
DFS70|IgG|чаще у людей без системной болезни~mostly in people without systemic disease
C1q|IgG|при волчаночном нефрите и уртикарном васкулите~in lupus nephritis and urticarial vasculitis
альфа-фодрину~alpha-fodrin|IgG IgA|при синдроме Шёгрена~in Sjögren syndrome
цитруллинированному виментину~citrullinated vimentin|IgG|при ревматоидном артрите~in rheumatoid arthritis|anti-MCV
кератину~keratin|IgG|при ревматоидном артрите~in rheumatoid arthritis|АКА
# 1650|Синдром Рейно, уплотнение кожи~Raynaud phenomenon or skin thickening
Scl-70|IgG|при диффузной системной склеродермии~in diffuse systemic sclerosis
центромерному белку B~centromere protein B|IgG|при лимитированной системной склеродермии~in limited systemic sclerosis|CENP-B
РНК-полимеразе III~RNA polymerase III|IgG|при склеродермии с риском почечного криза~in systemic sclerosis with a risk of renal crisis
фибрилларину~fibrillarin|IgG|при склеродермии с лёгочной гипертензией~in systemic sclerosis with pulmonary hypertension
Th/To|IgG|при лимитированной склеродермии с поражением лёгких~in limited systemic sclerosis with lung disease
PM-Scl|IgG|при сочетании миозита и склеродермии~in overlap of myositis and scleroderma
антигену Ku~Ku antigen|IgG|при перекрёстных синдромах с миозитом~in overlap syndromes with myositis
# 2100|Мышечная слабость, высокая креатинкиназа, интерстициальная болезнь лёгких~Muscle weakness, high creatine kinase or interstitial lung disease
Jo-1|IgG|при антисинтетазном синдроме~in antisynthetase syndrome
PL-7|IgG|при антисинтетазном синдроме с поражением лёгких~in antisynthetase syndrome with lung disease
PL-12|IgG|при антисинтетазном синдроме, часто без миозита~in antisynthetase syndrome, often without myositis
Mi-2|IgG|при классическом дерматомиозите~in classic dermatomyositis
MDA5|IgG|при дерматомиозите с быстрым поражением лёгких~in dermatomyositis with rapid lung disease
TIF1-гамма~TIF1-gamma|IgG|при дерматомиозите, у взрослых нередко связанном с опухолью~in dermatomyositis, which in adults is often linked to a tumour
NXP2|IgG|при дерматомиозите с кальцинозом~in dermatomyositis with calcinosis
SRP|IgG|при некротизирующей миопатии~in necrotising myopathy
ГМГ-КоА-редуктазе~HMG-CoA reductase|IgG|при некротизирующей миопатии, в том числе после статинов~in necrotising myopathy, including after statins
cN-1A|IgG|при миозите с включениями~in inclusion body myositis
# 1350|Тромбозы, повторные потери беременности~Thrombosis or recurrent pregnancy loss
кардиолипину~cardiolipin|IgG IgM IgA|при антифосфолипидном синдроме и временно после инфекций~in antiphospholipid syndrome and briefly after infections|АФС
бета-2-гликопротеину I~beta-2 glycoprotein I|IgG IgM IgA|при антифосфолипидном синдроме; результат подтверждают через 12 недель~in antiphospholipid syndrome; the result is confirmed after 12 weeks|АФС
комплексу фосфатидилсерина и протромбина~phosphatidylserine-prothrombin complex|IgG IgM|при антифосфолипидном синдроме, часто с волчаночным антикоагулянтом~in antiphospholipid syndrome, often with lupus anticoagulant
фосфатидилсерину~phosphatidylserine|IgG IgM|при антифосфолипидном синдроме, но не входят в его критерии~in antiphospholipid syndrome, but are not among its criteria
аннексину V~annexin V|IgG IgM|при антифосфолипидном синдроме и склеродермии~in antiphospholipid syndrome and scleroderma
протромбину~prothrombin|IgG IgM|при антифосфолипидном синдроме и волчанке~in antiphospholipid syndrome and lupus
# 1600|Кровь или белок в моче, признаки васкулита~Blood or protein in urine, or signs of vasculitis
цитоплазме нейтрофилов~neutrophil cytoplasm|IgG|при васкулитах мелких сосудов и язвенном колите~in small-vessel vasculitis and ulcerative colitis|АНЦА, ANCA
протеиназе 3~proteinase 3|IgG|при гранулематозе с полиангиитом~in granulomatosis with polyangiitis|PR3
миелопероксидазе~myeloperoxidase|IgG|при микроскопическом полиангиите~in microscopic polyangiitis|MPO
базальной мембране клубочков~glomerular basement membrane|IgG|при синдроме Гудпасчера~in Goodpasture syndrome|anti-GBM
рецептору фосфолипазы A2~phospholipase A2 receptor|IgG|при первичной мембранозной нефропатии~in primary membranous nephropathy|PLA2R
THSD7A|IgG|при редкой форме мембранозной нефропатии~in a rare form of membranous nephropathy
клеткам эндотелия~endothelial cells|IgG|при разных системных васкулитах~in various forms of systemic vasculitis
# 1650|Повышенные ферменты печени без ясной причины~Raised liver enzymes with no clear cause
митохондриям (M2)~mitochondria (M2)|IgG|при первичном билиарном холангите~in primary biliary cholangitis|АМА, AMA
гладким мышцам~smooth muscle|IgG|при аутоиммунном гепатите 1 типа~in autoimmune hepatitis type 1|ASMA
F-актину~F-actin|IgG|при аутоиммунном гепатите 1 типа~in autoimmune hepatitis type 1
микросомам печени и почек~liver-kidney microsomes|IgG|при аутоиммунном гепатите 2 типа~in autoimmune hepatitis type 2|LKM-1
цитозольному антигену печени~liver cytosol antigen|IgG|при аутоиммунном гепатите 2 типа, чаще у детей~in autoimmune hepatitis type 2, mostly in children|LC-1
растворимому антигену печени~soluble liver antigen|IgG|почти только при аутоиммунном гепатите~almost only in autoimmune hepatitis|SLA/LP
gp210|IgG|при первичном билиарном холангите с более активным течением~in more active primary biliary cholangitis
sp100|IgG|при первичном билиарном холангите, в том числе без антител к митохондриям~in primary biliary cholangitis, even without mitochondrial antibodies
асиалогликопротеиновому рецептору~asialoglycoprotein receptor|IgG|при активном аутоиммунном гепатите~in active autoimmune hepatitis
# 1250|Длительная диарея, потеря веса или анемия~Lasting diarrhoea, weight loss or anaemia
тканевой трансглутаминазе~tissue transglutaminase|IgA IgG|при целиакии, пока человек ест глютен~in coeliac disease while gluten is being eaten|целиакия, tTG
эндомизию~endomysium|IgA IgG|при целиакии и герпетиформном дерматите~in coeliac disease and dermatitis herpetiformis|целиакия, EMA
дезамидированным пептидам глиадина~deamidated gliadin peptides|IgA IgG|при целиакии и исчезают на безглютеновой диете~in coeliac disease and fade on a gluten-free diet|целиакия, DGP
Saccharomyces cerevisiae|IgA IgG|при болезни Крона~in Crohn disease|ASCA
гликопротеину GP2~glycoprotein GP2|IgA IgG|при болезни Крона с поражением подвздошной кишки~in Crohn disease of the ileum
бокаловидным клеткам кишечника~intestinal goblet cells|IgG|при язвенном колите~in ulcerative colitis
париетальным клеткам желудка~gastric parietal cells|IgG|при аутоиммунном гастрите~in autoimmune gastritis
внутреннему фактору Касла~intrinsic factor|IgG|при пернициозной анемии~in pernicious anaemia
# 1750|Уточнение типа сахарного диабета~Finding the type of diabetes
глутаматдекарбоксилазе~glutamic acid decarboxylase|IgG|при диабете 1 типа, LADA и синдроме ригидного человека~in type 1 diabetes, LADA and stiff person syndrome|GAD
островковым клеткам~islet cells|IgG|в начале диабета 1 типа~early in type 1 diabetes|ICA
тирозинфосфатазе IA-2~tyrosine phosphatase IA-2|IgG|при диабете 1 типа и до его проявления~in type 1 diabetes and before it shows
транспортёру цинка 8~zinc transporter 8|IgG|при диабете 1 типа, иногда как единственный маркер~in type 1 diabetes, sometimes as the only marker|ZnT8
инсулину~insulin|IgG|у детей с диабетом 1 типа и после лечения инсулином~in children with type 1 diabetes and after insulin treatment|IAA
# 1600|Недостаточность надпочечников или половых желёз, бесплодие~Adrenal or gonadal failure, or infertility
21-гидроксилазе~21-hydroxylase|IgG|при болезни Аддисона~in Addison disease
стероидпродуцирующим клеткам яичника~ovarian steroid-producing cells|IgG|при аутоиммунной недостаточности яичников~in autoimmune ovarian insufficiency
сперматозоидам~spermatozoa|IgG|после травм и операций на яичках и у части пар с бесплодием~after testicular injury or surgery and in some infertile couples|антиспермальные антитела
# 4900|Мышечная утомляемость, слабость или онемение~Muscle fatigue, weakness or numbness
ацетилхолиновому рецептору~acetylcholine receptor|IgG|при миастении~in myasthenia gravis|AChR
мышечной тирозинкиназе~muscle-specific kinase|IgG|при миастении без антител к ацетилхолиновому рецептору~in myasthenia without acetylcholine receptor antibodies|MuSK
титину~titin|IgG|при миастении с тимомой или поздним началом~in myasthenia with thymoma or late onset
кальциевым каналам P/Q-типа~P/Q-type calcium channels|IgG|при синдроме Ламберта — Итона~in Lambert–Eaton syndrome
ганглиозиду GM1~ganglioside GM1|IgG IgM|при моторных нейропатиях~in motor neuropathies
ганглиозиду GD1a~ganglioside GD1a|IgG IgM|при аксональных моторных нейропатиях~in axonal motor neuropathies
ганглиозиду GD1b~ganglioside GD1b|IgG IgM|при нейропатиях с сенситивной атаксией~in neuropathies with sensory ataxia
ганглиозиду GQ1b~ganglioside GQ1b|IgG|при синдроме Миллера Фишера~in Miller Fisher syndrome
миелин-ассоциированному гликопротеину~myelin-associated glycoprotein|IgM|при нейропатии с парапротеином~in neuropathy with a paraprotein|MAG
# 4400|Подозрение на аутоиммунное поражение нервной системы~Suspected autoimmune disease of the nervous system
аквапорину-4~aquaporin-4|IgG IgG:csf|при оптиконевромиелите~in neuromyelitis optica|NMO
гликопротеину MOG~glycoprotein MOG|IgG|при неврите зрительного нерва и рассеянном энцефаломиелите~in optic neuritis and disseminated encephalomyelitis
NMDA-рецептору~NMDA receptor|IgG IgG:csf|при энцефалите с психозом и судорогами~in encephalitis with psychosis and seizures
LGI1|IgG IgG:csf|при лимбическом энцефалите с низким натрием~in limbic encephalitis with low sodium
CASPR2|IgG IgG:csf|при нейромиотонии и синдроме Морвана~in neuromyotonia and Morvan syndrome
AMPA-рецептору~AMPA receptor|IgG IgG:csf|при лимбическом энцефалите~in limbic encephalitis
рецептору ГАМК-B~GABA-B receptor|IgG IgG:csf|при энцефалите с частыми судорогами~in encephalitis with frequent seizures
антигену Hu~Hu antigen|IgG IgG:csf|при паранеопластической сенсорной нейропатии~in paraneoplastic sensory neuropathy
антигену Yo~Yo antigen|IgG IgG:csf|при паранеопластической дегенерации мозжечка~in paraneoplastic cerebellar degeneration
антигену Ri~Ri antigen|IgG IgG:csf|при синдроме опсоклонуса-миоклонуса~in opsoclonus-myoclonus syndrome
антигену Ma2~Ma2 antigen|IgG IgG:csf|при энцефалите, связанном с опухолью яичка~in encephalitis linked to a testicular tumour
CV2 (CRMP5)|IgG IgG:csf|при паранеопластической хорее и нейропатии~in paraneoplastic chorea and neuropathy
амфифизину~amphiphysin|IgG IgG:csf|при паранеопластическом синдроме ригидного человека~in paraneoplastic stiff person syndrome
# 2400|Пузыри или эрозии на коже и слизистых~Blisters or erosions of the skin and mucosa
десмоглеину 1~desmoglein 1|IgG|при листовидной пузырчатке~in pemphigus foliaceus
десмоглеину 3~desmoglein 3|IgG|при вульгарной пузырчатке~in pemphigus vulgaris
белку BP180~BP180|IgG|при буллёзном пемфигоиде и отражают его активность~in bullous pemphigoid and follow its activity
белку BP230~BP230|IgG|при буллёзном пемфигоиде~in bullous pemphigoid
коллагену VII типа~type VII collagen|IgG|при приобретённом буллёзном эпидермолизе~in epidermolysis bullosa acquisita
# 3200|Снижение числа тромбоцитов~A falling platelet count
тромбоцитам~platelets|IgG|при иммунной тромбоцитопении и после переливаний~in immune thrombocytopenia and after transfusions
комплексу гепарина и фактора PF4~heparin-PF4 complex|IgG|при гепарин-индуцированной тромбоцитопении~in heparin-induced thrombocytopenia
# 1500|Подозрение на воспаление сердечной мышцы~Suspected inflammation of the heart muscle
миокарду~heart muscle|IgG|при миокардите и после операций на сердце~in myocarditis and after heart surgery
`;
