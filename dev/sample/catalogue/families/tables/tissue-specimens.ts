export const tissueSpecimens = `
name|when|synonyms # offers
# cytology
соскоб шейки матки, окраска по Папаниколау~cervical smear, Papanicolaou stain|Скрининг предрака шейки матки~Screening for cervical precancer|ПАП-тест, Pap test, онкоцитология
соскоб шейки матки, жидкостный метод~cervical sample, liquid-based|Скрининг предрака с возможностью теста на ВПЧ из той же пробы~Precancer screening that allows an HPV test of the same sample|жидкостная цитология
аспират из полости матки~uterine aspirate|Аномальные маточные кровотечения~Abnormal uterine bleeding
соскоб влагалища~vaginal scrape|Наблюдение после удаления матки~Follow-up after hysterectomy
соскоб вульвы~vulval scrape|Стойкий зуд или очаг на вульве~Persistent itching or a vulval lesion
отпечаток внутриматочной спирали~intrauterine device imprint|Воспаление на фоне спирали~Inflammation with an intrauterine device
выделения из соска~nipple discharge|Выделения вне беременности и лактации~Discharge outside pregnancy and breastfeeding
пунктат молочной железы~breast aspirate|Узел или киста молочной железы~A breast lump or cyst
пунктат щитовидной железы~thyroid aspirate|Узел с подозрительными признаками на УЗИ~A nodule with suspicious ultrasound features|ТАБ, Bethesda
пунктат лимфоузла~lymph node aspirate|Стойкое увеличение лимфоузла~A persistently enlarged lymph node
пунктат слюнной железы~salivary gland aspirate|Образование слюнной железы~A salivary gland mass
пунктат мягких тканей~soft tissue aspirate|Подкожное образование~A lump under the skin
пунктат поджелудочной железы~pancreatic aspirate|Киста или очаг поджелудочной железы~A pancreatic cyst or mass
пунктат печени~liver aspirate|Очаг в печени~A liver lesion
содержимое кисты яичника~ovarian cyst fluid|Уточнение природы кисты~Defining the nature of a cyst
мокрота~sputum|Кровохарканье, затяжной кашель~Coughing up blood, or a lasting cough
смыв из бронхов~bronchial washing|Изменения в лёгких на КТ~Lung changes on CT
плевральная жидкость~pleural fluid|Плевральный выпот неясной причины~An unexplained pleural effusion
асцитическая жидкость~ascitic fluid|Асцит неясной причины~Unexplained ascites
перикардиальная жидкость~pericardial fluid|Выпот в полости перикарда~A pericardial effusion
синовиальная жидкость~synovial fluid|Выпот в суставе~A joint effusion
ликвор~cerebrospinal fluid|Подозрение на поражение оболочек мозга~Suspected disease of the meninges
осадок мочи~urine sediment|Кровь в моче, наблюдение после опухоли мочевого пузыря~Blood in urine, or follow-up of a bladder tumour
соскоб кожи~skin scraping|Незаживающая язва или пузыри~A non-healing ulcer or blisters
соскоб слизистой рта~oral scrape|Стойкое пятно или эрозия во рту~A persistent patch or erosion in the mouth
мазок со слизистой носа~nasal smear|Различение аллергического и инфекционного ринита~Telling allergic from infectious rhinitis|риноцитограмма
отпечаток слизистой желудка~gastric imprint|Изменения при гастроскопии~Findings at gastroscopy
щёточный соскоб жёлчного протока~bile duct brushing|Сужение жёлчного протока~A bile duct stricture
пунктат костного мозга~bone marrow aspirate|Необъяснимые изменения клеток крови~Unexplained changes in blood cells|миелограмма
# histology
биоптат пищевода~oesophageal biopsy|Длительная изжога, затруднённое глотание~Long-standing heartburn or difficulty swallowing
биоптат желудка~gastric biopsy|Язва, полип или другой очаг в желудке~An ulcer, polyp or other stomach lesion
биоптаты желудка по системе OLGA~gastric biopsies, OLGA staging|Оценка стадии атрофического гастрита~Staging atrophic gastritis
биоптат двенадцатиперстной кишки~duodenal biopsy|Подозрение на целиакию~Suspected coeliac disease
биоптат подвздошной кишки~ileal biopsy|Подозрение на болезнь Крона~Suspected Crohn disease
биоптаты толстой кишки~colonic biopsies|Хроническая диарея, изменения при колоноскопии~Chronic diarrhoea or findings at colonoscopy
полип толстой кишки~colonic polyp|Определение типа полипа и полноты удаления~Finding the type of a polyp and whether it was fully removed
биоптат печени~liver biopsy|Оценка воспаления и фиброза печени~Grading liver inflammation and fibrosis
биоптат поджелудочной железы~pancreatic biopsy|Очаг в поджелудочной железе~A pancreatic mass
жёлчный пузырь~gallbladder|Исследование после холецистэктомии~Examination after gallbladder removal
червеобразный отросток~appendix|Исследование после аппендэктомии~Examination after appendicectomy
геморроидальные узлы~haemorrhoids|Исследование после удаления узлов~Examination after their removal
биоптат шейки матки~cervical biopsy|Изменения в мазке или при кольпоскопии~An abnormal smear or colposcopy
конус шейки матки~cervical cone|Оценка степени поражения и краёв резекции~Assessing the grade of a lesion and its margins
соскоб цервикального канала~endocervical curettings|Изменённые железистые клетки в мазке~Abnormal glandular cells in a smear
пайпель-биоптат эндометрия~endometrial pipelle biopsy|Аномальные кровотечения, утолщение эндометрия~Abnormal bleeding or a thickened endometrium
соскоб полости матки~uterine curettings|Исследование после выскабливания~Examination after curettage
полип эндометрия~endometrial polyp|Исследование после гистероскопии~Examination after hysteroscopy
миоматозный узел~uterine fibroid|Исследование после миомэктомии~Examination after myomectomy
киста яичника~ovarian cyst|Определение типа удалённой кисты~Finding the type of a removed cyst
маточная труба~fallopian tube|Исследование после удаления трубы~Examination after removal of the tube
плацента~placenta|Осложнения беременности или родов~Complications of pregnancy or birth
биоптат вульвы~vulval biopsy|Стойкий очаг, подозрение на склероатрофический лихен~A persistent lesion or suspected lichen sclerosus
трепан-биоптат молочной железы~breast core biopsy|Подозрительный очаг на маммограмме или УЗИ~A suspicious finding on a mammogram or ultrasound
сектор молочной железы~breast excision|Оценка образования и краёв резекции~Assessing a lump and its margins
биоптаты простаты~prostate cores|Повышенный простатический антиген или очаг на МРТ~A raised prostate antigen or a lesion on MRI
биоптат мочевого пузыря~bladder biopsy|Изменения при цистоскопии~Findings at cystoscopy
биоптат почки~kidney biopsy|Белок в моче или снижение функции почек без ясной причины~Unexplained protein in urine or loss of kidney function
биоптат яичка~testicular biopsy|Отсутствие сперматозоидов в эякуляте~No sperm in semen
панч-биоптат кожи~skin punch biopsy|Сыпь неясной природы~An unexplained rash
новообразование кожи~skin lesion|Исследование удалённой родинки или другого образования~Examining a removed mole or other growth|родинка, невус, mole
биоптат кожи головы~scalp biopsy|Выпадение волос с рубцеванием~Hair loss with scarring
лимфатический узел~lymph node|Стойкое увеличение лимфоузлов~Persistently enlarged lymph nodes
трепан-биоптат костного мозга~bone marrow trephine|Подозрение на болезнь кроветворения~A suspected bone marrow disorder
ткань щитовидной железы~thyroid tissue|Исследование после операции на железе~Examination after thyroid surgery
биоптат малой слюнной железы~minor salivary gland biopsy|Подозрение на синдром Шёгрена~Suspected Sjögren syndrome
биоптат слизистой рта~oral biopsy|Лейкоплакия или незаживающая язва~Leukoplakia or a non-healing ulcer
биоптат гортани~laryngeal biopsy|Стойкая осиплость с очагом на связках~Persistent hoarseness with a vocal cord lesion
полип носа~nasal polyp|Исследование после удаления полипа~Examination after polyp removal
нёбные миндалины~tonsils|Исследование после тонзиллэктомии~Examination after tonsillectomy
биоптат бронха или лёгкого~bronchial or lung biopsy|Очаг или рассеянные изменения в лёгких~A mass or diffuse changes in the lungs
биоптат плевры~pleural biopsy|Утолщение плевры, повторный выпот~Pleural thickening or a recurrent effusion
образование мягких тканей~soft tissue mass|Растущее подкожное или глубокое образование~A growing lump under the skin or deeper
биоптат кости~bone biopsy|Очаг в кости на снимках~A bone lesion on imaging
биоптат мышцы~muscle biopsy|Мышечная слабость неясной причины~Unexplained muscle weakness
синовиальная оболочка~synovium|Хронический артрит одного сустава~Chronic arthritis of one joint
биоптат височной артерии~temporal artery biopsy|Подозрение на гигантоклеточный артериит~Suspected giant cell arteritis
`;
