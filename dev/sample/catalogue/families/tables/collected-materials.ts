export const collectedMaterials = `
key|specimen|preparation
uro|урогенитальный соскоб~urogenital swab|Двое суток без половых контактов и местных средств, 2 часа не мочиться.~No sex or local treatments for two days; do not pass urine for 2 hours.
cervix|соскоб шейки матки~cervical scrape|Прийти вне менструации, двое суток без половых контактов и свечей.~Come outside your period, after two days without sex or pessaries.
first|первая порция мочи~first-void urine|Собрать первые 20 мл утренней мочи в стерильный контейнер.~Collect the first 20 mL of morning urine in a sterile container.
semen|эякулят~semen|Воздерживаться от эякуляции от 2 до 7 дней.~Do not ejaculate for 2 to 7 days.
prostate|секрет простаты~prostatic fluid|Материал берёт врач.~A doctor takes the specimen.
rectal|ректальный мазок~rectal swab|Сутки не применять клизмы и ректальные свечи.~Use no enemas or suppositories for a day.
throat|мазок из ротоглотки~throat swab|Не есть, не пить и не полоскать горло 2 часа.~Do not eat, drink or gargle for 2 hours.
nose|мазок из носоглотки~nasopharyngeal swab|Не промывать нос и не применять капли 4 часа.~Use no nasal rinses or drops for 4 hours.
eye|мазок с конъюнктивы~conjunctival swab|В день взятия не применять глазные капли и косметику.~Use no eye drops or make-up that day.
ear|мазок из уха~ear swab|В день взятия не применять ушные капли.~Use no ear drops that day.
skin|соскоб кожи~skin scraping|Три дня не наносить на очаг мази и кремы.~Put no ointments or creams on the area for three days.
wound|отделяемое раны~wound swab|Перед взятием не обрабатывать рану антисептиком.~Do not put antiseptic on the wound beforehand.
saliva|слюна~saliva|Не есть, не курить и не чистить зубы 1 час.~Do not eat, smoke or brush your teeth for an hour.
sputum|мокрота~sputum|Утром прополоскать рот и откашлять мокроту в стерильный контейнер.~In the morning, rinse your mouth and cough into a sterile container.
lavage|бронхоальвеолярный лаваж~bronchoalveolar lavage|Материал берёт врач.~A doctor takes the specimen.
csf|ликвор~cerebrospinal fluid|Материал берёт врач.~A doctor takes the specimen.
joint|синовиальная жидкость~synovial fluid|Материал берёт врач.~A doctor takes the specimen.
pleural|плевральная жидкость~pleural fluid|Материал берёт врач.~A doctor takes the specimen.
biopsy|биоптат~biopsy tissue|Материал берёт врач.~A doctor takes the specimen.
marrow|костный мозг~bone marrow|Материал берёт врач.~A doctor takes the specimen.
milk|грудное молоко~breast milk|Вымыть грудь, первые 5 мл слить, следующие сцедить в стерильный контейнер.~Wash the breast, discard the first 5 mL and express into a sterile container.
block|парафиновый блок~paraffin block|Принести парафиновые блоки, стёкла и гистологическое заключение.~Bring the paraffin blocks, slides and histology report.
hair|волосы~hair|Волосы должны быть чистыми и неокрашенными.~Hair must be clean and undyed.
nails|ногти~nails|Снять лак и не стричь ногти 10 дней.~Remove polish and do not cut your nails for 10 days.
bile|жёлчь~bile|Материал берёт врач.~A doctor takes the specimen.
ascites|асцитическая жидкость~ascitic fluid|Материал берёт врач.~A doctor takes the specimen.
tick|снятый клещ~removed tick|Принести клеща в закрытой ёмкости с влажной ватой.~Bring the tick in a closed jar with damp cotton wool.
breath|выдыхаемый воздух~exhaled air|Прийти натощак, через 4 недели после антибиотиков и 2 недели после омепразола и его аналогов.~Come fasting, 4 weeks after antibiotics and 2 weeks after omeprazole or similar.
stone|мочевой камень~urinary stone|Принести сухой камень в чистом контейнере.~Bring the dry stone in a clean container.
`;
