export const tumourGenes = `
name|offers|fact # when
# Выбор лечения при немелкоклеточном раке лёгкого~Choosing treatment for non-small-cell lung cancer
Мутации гена EGFR~EGFR mutations|dna:block dna:plasma|От них зависит ответ на ингибиторы EGFR~They govern the response to EGFR inhibitors
Мутация T790M гена EGFR~EGFR T790M mutation|dna:block dna:plasma|Она вызывает устойчивость к ранним ингибиторам EGFR~It causes resistance to early EGFR inhibitors
Перестройка гена ALK~ALK rearrangement|fish:block|При ней применяют ингибиторы ALK~It is a target of ALK inhibitors
Перестройка гена ROS1~ROS1 rearrangement|fish:block|При ней применяют ингибиторы ROS1~It is a target of ROS1 inhibitors
Перестройка гена RET~RET rearrangement|fish:block|При ней применяют ингибиторы RET~It is a target of RET inhibitors
Пропуск экзона 14 гена MET~MET exon 14 skipping|dna:block|При нём применяют ингибиторы MET~It is a target of MET inhibitors
# Уточнение типа опухоли и выбор лечения по направлению онколога~Defining a tumour and choosing treatment, on an oncologist's referral
Мутации гена KRAS~KRAS mutations|dna:block dna:plasma|При раке толстой кишки они предсказывают устойчивость к антителам против EGFR~In bowel cancer they predict resistance to EGFR antibodies
Мутации гена NRAS~NRAS mutations|dna:block|Их ищут при раке толстой кишки и меланоме~They are sought in bowel cancer and melanoma
Мутация V600 гена BRAF~BRAF V600 mutation|dna:block dna:plasma|Она часта при меланоме и папиллярном раке щитовидной железы~It is common in melanoma and papillary thyroid cancer
Мутации гена PIK3CA~PIK3CA mutations|dna:block dna:plasma|Их учитывают при гормонозависимом раке молочной железы~They matter in hormone-dependent breast cancer
Мутации гена ESR1~ESR1 mutations|dna:plasma|Они вызывают устойчивость к ингибиторам ароматазы~They cause resistance to aromatase inhibitors
Мутации гена KIT~KIT mutations|dna:block|Они характерны для стромальных опухолей желудка и кишечника~They are typical of gastrointestinal stromal tumours
Мутации гена PDGFRA~PDGFRA mutations|dna:block|От них зависит ответ стромальной опухоли на иматиниб~They govern a stromal tumour's response to imatinib
Мутации генов IDH1 и IDH2~IDH1 and IDH2 mutations|dna:block dna:marrow|Они встречаются при глиомах и остром миелоидном лейкозе~They occur in gliomas and acute myeloid leukaemia
Мутации промотора TERT~TERT promoter mutations|dna:block|Их учитывают при глиомах и раке щитовидной железы~They matter in gliomas and thyroid cancer
Мутации гена POLE~POLE mutations|dna:block|Они выделяют благоприятный подтип рака эндометрия~They mark a favourable subtype of endometrial cancer
Метилирование промотора MGMT~MGMT promoter methylation|dna:block|Оно связано с ответом глиобластомы на темозоломид~It is linked to a glioblastoma's response to temozolomide
Микросателлитная нестабильность~Microsatellite instability|dna:block|Она связана с ответом на иммунотерапию и синдромом Линча~It is linked to immunotherapy response and Lynch syndrome
Мутации BRCA1 и BRCA2 в опухоли~BRCA1 and BRCA2 tumour mutations|dna:block|От них зависит ответ на ингибиторы PARP~They govern the response to PARP inhibitors
Амплификация гена HER2~HER2 amplification|fish:block|Её проверяют при неопределённом результате иммуногистохимии~It is checked when immunohistochemistry is equivocal
Амплификация гена MYCN~MYCN amplification|fish:block|Она определяет группу риска при нейробластоме~It sets the risk group in neuroblastoma
Амплификация гена MDM2~MDM2 amplification|fish:block|Она помогает отличить липосаркому от липомы~It helps tell liposarcoma from lipoma
Коделеция 1p/19q~1p/19q codeletion|fish:block|Это признак олигодендроглиомы~It is a hallmark of oligodendroglioma
Перестройка гена EWSR1~EWSR1 rearrangement|fish:block|Она характерна для саркомы Юинга~It is typical of Ewing sarcoma
Перестройка гена SS18~SS18 rearrangement|fish:block|Она характерна для синовиальной саркомы~It is typical of synovial sarcoma
# Диагностика и контроль болезней крови по направлению гематолога~Diagnosing and monitoring blood disorders, on a haematologist's referral
Химерный ген BCR::ABL1~BCR::ABL1 fusion|dna:blood dna:marrow fish:marrow|Он лежит в основе хронического миелолейкоза~It drives chronic myeloid leukaemia
Мутация V617F гена JAK2~JAK2 V617F mutation|dna:blood dna:marrow|Она есть почти у всех больных истинной полицитемией~Nearly everyone with polycythaemia vera has it
Мутации экзона 12 гена JAK2~JAK2 exon 12 mutations|dna:blood|Их ищут при полицитемии без мутации V617F~They are sought in polycythaemia without V617F
Мутации гена CALR~CALR mutations|dna:blood|Они встречаются при тромбоцитемии и миелофиброзе~They occur in thrombocythaemia and myelofibrosis
Мутации гена MPL~MPL mutations|dna:blood|Они активируют рецептор тромбопоэтина~They activate the thrombopoietin receptor
Мутации гена FLT3~FLT3 mutations|dna:blood dna:marrow|Они влияют на лечение острого миелоидного лейкоза~They affect the treatment of acute myeloid leukaemia
Мутации гена NPM1~NPM1 mutations|dna:blood dna:marrow|Они определяют подтип острого миелоидного лейкоза~They define a subtype of acute myeloid leukaemia
Химерный ген PML::RARA~PML::RARA fusion|dna:blood dna:marrow fish:marrow|Это признак острого промиелоцитарного лейкоза~It is the hallmark of acute promyelocytic leukaemia
Химерный ген RUNX1::RUNX1T1~RUNX1::RUNX1T1 fusion|dna:marrow fish:marrow|Он возникает при транслокации t(8;21) в клетках миелоидного лейкоза~It arises from t(8;21) in myeloid leukaemia cells
Химерный ген CBFB::MYH11~CBFB::MYH11 fusion|dna:marrow fish:marrow|Он возникает при инверсии хромосомы 16 в клетках миелоидного лейкоза~It arises from inversion 16 in myeloid leukaemia cells
Химерный ген ETV6::RUNX1~ETV6::RUNX1 fusion|dna:marrow fish:marrow|Он част при лимфобластном лейкозе у детей~It is common in childhood lymphoblastic leukaemia
Химерный ген FIP1L1::PDGFRA~FIP1L1::PDGFRA fusion|dna:blood fish:marrow|Он вызывает эозинофилию, отвечающую на иматиниб~It causes eosinophilia that responds to imatinib
Мутация L265P гена MYD88~MYD88 L265P mutation|dna:marrow|Она характерна для макроглобулинемии Вальденстрёма~It is typical of Waldenström macroglobulinaemia
Мутация D816V гена KIT~KIT D816V mutation|dna:blood dna:marrow|Она характерна для системного мастоцитоза~It is typical of systemic mastocytosis
Делеция 17p (TP53)~17p (TP53) deletion|fish:marrow|Она влияет на лечение хронического лимфолейкоза и миеломы~It affects the treatment of chronic lymphocytic leukaemia and myeloma
Делеция 5q~5q deletion|fish:marrow|Она определяет подтип миелодиспластического синдрома~It defines a subtype of myelodysplastic syndrome
Перестройка гена MYC~MYC rearrangement|fish:block fish:marrow|Она характерна для лимфомы Бёркитта~It is typical of Burkitt lymphoma
Перестройка гена BCL2~BCL2 rearrangement|fish:block fish:marrow|Она характерна для фолликулярной лимфомы~It is typical of follicular lymphoma
Транслокация t(11;14)~Translocation t(11;14)|fish:block fish:marrow|Она встречается при мантийноклеточной лимфоме и миеломе~It occurs in mantle cell lymphoma and myeloma
Мутации гена CEBPA~CEBPA mutations|dna:marrow|Они уточняют прогноз острого миелоидного лейкоза~They refine the outlook in acute myeloid leukaemia
Мутации гена ASXL1~ASXL1 mutations|dna:marrow|Они уточняют прогноз миелоидных опухолей~They refine the outlook in myeloid cancers
Мутации гена SF3B1~SF3B1 mutations|dna:marrow|Они связаны с кольцевыми сидеробластами~They are linked to ring sideroblasts
Мутации гена TP53 в опухоли~TP53 tumour mutations|dna:blood dna:marrow|Они связаны со слабым ответом на химиотерапию~They are linked to a poor response to chemotherapy
Мутации киназного домена ABL1~ABL1 kinase domain mutations|dna:blood|Они вызывают устойчивость к иматинибу и сходным препаратам~They cause resistance to imatinib and similar medicines
Перестройка гена KMT2A~KMT2A rearrangement|fish:marrow|Она часта при лейкозах у младенцев~It is common in infant leukaemia
Перестройка гена BCL6~BCL6 rearrangement|fish:block|Она встречается при крупноклеточных В-клеточных лимфомах~It occurs in large B cell lymphomas
Делеция 13q~13q deletion|fish:marrow|Это самое частое хромосомное изменение при хроническом лимфолейкозе~It is the commonest chromosome change in chronic lymphocytic leukaemia
Делеция 11q (ATM)~11q (ATM) deletion|fish:marrow|Она уточняет прогноз хронического лимфолейкоза~It refines the outlook in chronic lymphocytic leukaemia
Трисомия 12~Trisomy 12|fish:marrow|Она встречается при хроническом лимфолейкозе~It occurs in chronic lymphocytic leukaemia
Моносомия 7~Monosomy 7|fish:marrow|Она уточняет прогноз миелодиспластического синдрома~It refines the outlook in myelodysplastic syndrome
Транслокация t(4;14)~Translocation t(4;14)|fish:marrow|Её учитывают при оценке риска миеломы~It enters the risk assessment of myeloma
Клональность Т-клеток~T cell clonality|dna:blood dna:block|Она помогает отличить Т-клеточную лимфому от воспаления~It helps tell T cell lymphoma from inflammation
Клональность В-клеток~B cell clonality|dna:blood dna:block|Она помогает отличить В-клеточную лимфому от воспаления~It helps tell B cell lymphoma from inflammation
`;
