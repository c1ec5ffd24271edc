export const infectionSigns = `
name|offers|roubles|fact|causes|synonyms # when
# Контакт с больным туберкулёзом, подготовка к иммуносупрессии~Contact with tuberculosis, or preparing for immunosuppression
Квантифероновый тест~Interferon-gamma release assay|heparin|5900|измерение ответа Т-клеток на антигены туберкулёза~a measure of the T cell response to tuberculosis antigens|Положителен при скрытой и активной инфекции, но не из-за прививки БЦЖ~Positive in latent and active infection, but not from BCG vaccination|туберкулёз, IGRA
Тест T-SPOT.TB~T-SPOT.TB test|heparin|7900|подсчёт Т-клеток, узнающих антигены туберкулёза~a count of T cells that recognise tuberculosis antigens|Положителен при скрытой и активной инфекции и не различает их~Positive in both latent and active infection, without telling them apart|туберкулёз, Т-спот
# Кашель дольше трёх недель~A cough of over three weeks
Микроскопия на кислотоустойчивые бактерии~Microscopy for acid-fast bacilli|sputum|850|поиск микобактерий в окрашенном мазке~a search for mycobacteria in a stained smear|Их находят при туберкулёзе и других микобактериозах~They are found in tuberculosis and other mycobacterial disease|КУМ
Общий анализ~General examination|sputum|950|оценка клеток и других элементов под микроскопом~a microscopic look at cells and other elements|Нейтрофилов больше при инфекции, эозинофилов — при астме~Neutrophils rise in infection, and eosinophils in asthma
# Зуд, шелушение или другие изменения кожи, волос и ногтей~Itching, scaling or other changes of the skin, hair and nails
Микроскопия на грибы~Microscopy for fungi|skin nails hair|890|поиск нитей и спор гриба~a search for fungal threads and spores|Их находят при микозах; лечение может скрыть гриб~They are found in fungal infection; treatment can hide them|грибок
Микроскопия на демодекс~Microscopy for Demodex|skin|690|поиск клеща волосяных фолликулов~a search for the hair follicle mite|Единичные клещи есть и у здоровых, при розацеа их больше~Healthy people have a few mites; there are more in rosacea
Микроскопия на чесоточного клеща~Microscopy for scabies|skin|690|поиск клеща и его яиц~a search for the mite and its eggs|Их находят при чесотке, но не в каждом соскобе~They are found in scabies, though not in every scraping|чесотка
# Выделения, зуд или боль в области таза~Discharge, itching or pelvic pain
Мазок на флору~Gram-stained smear|uro|590|оценка лейкоцитов и микробов под микроскопом~a microscopic look at white cells and microbes|Меняется при вагинозе, кандидозе и уретрите~Altered in vaginosis, thrush and urethritis
Микроскопия~Microscopy|prostate|690|оценка лейкоцитов и лецитиновых зёрен~an assessment of white cells and lecithin granules|Лейкоцитов больше при простатите~White cells rise in prostatitis
# Боль в верхней части живота, контроль лечения хеликобактерной инфекции~Upper abdominal pain, or checking Helicobacter treatment
13С-уреазный тест на хеликобактер~13C urea test for Helicobacter|breath|2600|выявление фермента живой бактерии~the detection of an enzyme of the living bacterium|Положителен при текущей инфекции; антибиотики и омепразол могут её скрыть~Positive in current infection; antibiotics and omeprazole can hide it|дыхательный тест
# Диарея, которая не проходит или началась после антибиотиков~Diarrhoea that persists or began after antibiotics
Токсины A и B Clostridioides difficile~Clostridioides difficile toxins A and B|stool|1700|белки, повреждающие толстую кишку~proteins that damage the colon|Появляются при клостридиальном колите~Appear in C. difficile colitis
Микроскопия на простейших~Microscopy for protozoa|stool|590|поиск цист лямблий и амёб~a search for Giardia and amoeba cysts|Цисты находят при инфекции и носительстве, но выделяются они не каждый день~Cysts are found in infection and carriage but are not shed every day
# Укус клеща~A tick bite
Исследование клеща на вирус энцефалита~Tick test for encephalitis virus|tick|1100|поиск РНК вируса в самом клеще~a search for viral RNA in the tick itself|Заражённость клеща не означает, что заразился человек~An infected tick does not mean that the person was infected
Исследование клеща на боррелии~Tick test for Borrelia|tick|1100|поиск ДНК возбудителя болезни Лайма в самом клеще~a search for the DNA of Lyme bacteria in the tick itself|Заражённость клеща не означает, что заразился человек~An infected tick does not mean that the person was infected
Исследование клеща на анаплазмы и эрлихии~Tick test for Anaplasma and Ehrlichia|tick|1300|поиск ДНК этих бактерий в самом клеще~a search for the DNA of these bacteria in the tick itself|Заражённость клеща не означает, что заразился человек~An infected tick does not mean that the person was infected
`;
