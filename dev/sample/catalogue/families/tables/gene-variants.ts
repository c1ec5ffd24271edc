export const geneVariants = `
gene|variant|fact|synonyms # when
# Тромбозы в молодом возрасте или у близких родственников~Thrombosis at a young age or in close relatives
F5|G1691A (лейденская мутация)~G1691A (Leiden)|Вариант делает фактор V устойчивым к протеину C и повышает риск венозных тромбозов~The variant makes factor V resist protein C and raises the risk of venous thrombosis|rs6025, тромбофилия
F2|G20210A|Вариант повышает уровень протромбина и риск венозных тромбозов~The variant raises prothrombin and the risk of venous thrombosis|rs1799963, тромбофилия
# Расширенное обследование системы свёртывания; самостоятельное значение варианта невелико~An extended clotting work-up; the variant means little by itself
F7|R353Q|Вариант снижает уровень фактора VII~The variant lowers factor VII|rs6046
F13A1|V34L|Ген кодирует фактор XIII, укрепляющий сгусток~The gene encodes factor XIII, which strengthens a clot|rs5985
F12|C46T|Вариант снижает уровень фактора XII~The variant lowers factor XII|rs1801020
FGB|-455G>A|Вариант связан с более высоким уровнем фибриногена~The variant is linked to higher fibrinogen|rs1800790
SERPINE1|4G/5G|Ген кодирует PAI-1, который тормозит растворение сгустка~The gene encodes PAI-1, which slows clot breakdown|PAI-1
ITGA2|C807T|Ген кодирует рецептор тромбоцитов к коллагену~The gene encodes a platelet collagen receptor|rs1126643
ITGB3|L33P|Ген кодирует часть рецептора тромбоцитов к фибриногену~The gene encodes part of the platelet fibrinogen receptor|rs5918
GP1BA|T145M|Ген кодирует рецептор тромбоцитов к фактору Виллебранда~The gene encodes the platelet receptor for von Willebrand factor|rs6065
# Повышенный гомоцистеин~Raised homocysteine
MTHFR|C677T|Вариант снижает активность фермента фолатного цикла~The variant lowers the activity of a folate cycle enzyme|rs1801133
MTHFR|A1298C|Вариант немного снижает активность фермента фолатного цикла~The variant slightly lowers the activity of a folate cycle enzyme|rs1801131
MTR|A2756G|Фермент превращает гомоцистеин в метионин~The enzyme turns homocysteine into methionine|rs1805087
MTRR|A66G|Фермент восстанавливает активность метионинсинтазы~The enzyme reactivates methionine synthase|rs1801394
SLC19A1|G80A|Белок переносит фолаты в клетку~The protein carries folates into cells|rs1051266
# Оценка наследственного вклада в сердечно-сосудистый риск~Assessing the inherited part of cardiovascular risk
ACE|I/D|Вариант влияет на уровень ангиотензинпревращающего фермента~The variant affects the level of angiotensin-converting enzyme
AGT|M235T|Вариант связан с уровнем ангиотензиногена~The variant is linked to the angiotensinogen level|rs699
AGT|T174M|Ген кодирует предшественник ангиотензина~The gene encodes the precursor of angiotensin|rs4762
AGTR1|A1166C|Ген кодирует рецептор ангиотензина II~The gene encodes an angiotensin II receptor|rs5186
NOS3|G894T|Фермент образует оксид азота, расширяющий сосуды~The enzyme makes nitric oxide, which widens vessels|rs1799983
NOS3|-786T>C|Вариант влияет на выработку синтазы оксида азота~The variant affects how much nitric oxide synthase is made|rs2070744
ADD1|G460W|Белок влияет на задержку натрия почками~The protein affects sodium retention by the kidneys|rs4961
CYP11B2|-344C>T|Ген кодирует альдостеронсинтазу~The gene encodes aldosterone synthase|rs1799998
GNB3|C825T|Белок передаёт сигналы от рецепторов внутрь клетки~The protein relays signals from receptors into the cell|rs5443
APOE|ε2/ε3/ε4|Аллели влияют на обмен холестерина и риск болезни Альцгеймера~The alleles affect cholesterol handling and the risk of Alzheimer's disease|rs429358, rs7412
APOA5|-1131T>C|Вариант связан с более высокими триглицеридами~The variant is linked to higher triglycerides|rs662799
LPL|S447X|Вариант связан с более низкими триглицеридами~The variant is linked to lower triglycerides|rs328
PON1|Q192R|Фермент защищает липопротеины от окисления~The enzyme protects lipoproteins from oxidation|rs662
CETP|TaqIB|Вариант связан с уровнем холестерина ЛПВП~The variant is linked to the HDL cholesterol level|rs708272
# Оценка наследственного вклада в риск ожирения и диабета 2 типа~Assessing the inherited part of obesity and type 2 diabetes risk
FTO|rs9939609|Вариант связан с аппетитом и массой тела~The variant is linked to appetite and body weight
MC4R|rs17782313|Рецептор участвует в чувстве насыщения~The receptor helps signal fullness
TCF7L2|rs7903146|Вариант связан со снижением секреции инсулина~The variant is linked to lower insulin secretion
PPARG|P12A|Белок управляет созреванием жировых клеток~The protein governs the maturing of fat cells|rs1801282
KCNJ11|E23K|Ген кодирует калиевый канал бета-клеток~The gene encodes a potassium channel of beta cells|rs5219
SLC30A8|R325W|Белок переносит цинк в гранулы с инсулином~The protein carries zinc into insulin granules|rs13266634
ADRB3|W64R|Рецептор участвует в расщеплении жира~The receptor takes part in fat breakdown|rs4994
FABP2|A54T|Белок переносит жирные кислоты в клетках кишечника~The protein carries fatty acids in gut cells|rs1799883
# Выбор препарата или дозы, необычная реакция на лечение~Choosing a medicine or dose, or an unusual response to treatment
CYP2C9|*2|Вариант замедляет обмен варфарина и фенитоина~The variant slows the breakdown of warfarin and phenytoin|rs1799853, варфарин
CYP2C9|*3|Вариант сильно замедляет обмен варфарина и ряда обезболивающих~The variant greatly slows the breakdown of warfarin and some painkillers|rs1057910, варфарин
VKORC1|-1639G>A|Вариант повышает чувствительность к варфарину~The variant raises sensitivity to warfarin|rs9923231, варфарин
CYP4F2|V433M|Вариант немного повышает потребность в варфарине~The variant slightly raises the warfarin dose needed|rs2108622
CYP2C19|*2|Вариант ослабляет активацию клопидогрела~The variant weakens the activation of clopidogrel|rs4244285, клопидогрел
CYP2C19|*3|Вариант выключает фермент, активирующий клопидогрел~The variant disables the enzyme that activates clopidogrel|rs4986893
CYP2C19|*17|Вариант ускоряет обмен омепразола и вориконазола~The variant speeds the breakdown of omeprazole and voriconazole|rs12248560
CYP2D6|*4|Вариант выключает фермент обмена кодеина и многих антидепрессантов~The variant disables the enzyme that handles codeine and many antidepressants|rs3892097
CYP3A5|*3|От варианта зависит нужная доза такролимуса~The variant affects the tacrolimus dose needed|rs776746
CYP3A4|*22|Вариант замедляет обмен кветиапина и такролимуса~The variant slows the breakdown of quetiapine and tacrolimus|rs35599367
CYP2B6|G516T|Вариант замедляет обмен эфавиренза~The variant slows the breakdown of efavirenz|rs3745274
CYP1A2|-163C>A|Фермент разрушает кофеин и клозапин~The enzyme breaks down caffeine and clozapine|rs762551
SLCO1B1|c.521T>C|Вариант повышает риск поражения мышц при приёме симвастатина~The variant raises the risk of muscle damage from simvastatin|rs4149056, статины
ABCG2|Q141K|Вариант повышает концентрацию розувастатина~The variant raises rosuvastatin levels|rs2231142
ABCB1|C3435T|Белок выводит многие лекарства из клеток~The protein pumps many medicines out of cells|rs1045642, MDR1
TPMT|*2, *3A, *3C|Варианты повышают токсичность азатиоприна и меркаптопурина~The variants raise the toxicity of azathioprine and mercaptopurine
NUDT15|R139C|Вариант повышает риск лейкопении при приёме тиопуринов~The variant raises the risk of leukopenia from thiopurines|rs116855232
DPYD|*2A|Вариант резко повышает токсичность фторурацила и капецитабина~The variant sharply raises the toxicity of fluorouracil and capecitabine|rs3918290
NAT2|*5, *6, *7|Варианты замедляют обезвреживание изониазида~The variants slow the clearance of isoniazid
BCHE|D70G|Вариант удлиняет действие суксаметония~The variant prolongs the action of suxamethonium|rs1799807
OPRM1|A118G|Ген кодирует рецептор, на который действуют опиоиды~The gene encodes the receptor that opioids act on|rs1799971
COMT|V158M|Фермент разрушает дофамин и леводопу~The enzyme breaks down dopamine and levodopa|rs4680
ADRB2|G16R|Ген кодирует рецептор, на который действует сальбутамол~The gene encodes the receptor that salbutamol acts on|rs1042713
IL28B|rs12979860|Вариант связан с ответом на интерферон при гепатите C~The variant is linked to the interferon response in hepatitis C
# Вздутие и диарея после молока~Bloating and diarrhoea after milk
MCM6|-13910C>T (непереносимость лактозы)~-13910C>T (lactose intolerance)|При генотипе CC выработка лактазы с возрастом снижается~With the CC genotype, lactase falls with age|rs4988235, LCT, лактазная недостаточность
# Повышенный непрямой билирубин~Raised indirect bilirubin
UGT1A1|*28 (синдром Жильбера)~*28 (Gilbert syndrome)|Вариант замедляет связывание билирубина в печени~The variant slows the liver's conjugation of bilirubin
# Высокие ферритин и насыщение трансферрина~High ferritin and transferrin saturation
HFE|C282Y|Две копии варианта — главная причина наследственного гемохроматоза~Two copies are the main cause of hereditary haemochromatosis|rs1800562, гемохроматоз
HFE|H63D|Сам по себе вариант редко ведёт к перегрузке железом~By itself the variant rarely causes iron overload|rs1799945, гемохроматоз
# Ранний остеопороз у пациента или родственников~Early osteoporosis in the patient or relatives
VDR|BsmI|Ген кодирует рецептор витамина D~The gene encodes the vitamin D receptor|rs1544410
VDR|FokI|Вариант меняет длину рецептора витамина D~The variant changes the length of the vitamin D receptor|rs2228570
COL1A1|Sp1|Вариант связан с плотностью костей~The variant is linked to bone density|rs1800012
# Жировая болезнь печени~Fatty liver disease
PNPLA3|I148M|Вариант повышает риск стеатоза и фиброза печени~The variant raises the risk of liver fat and fibrosis|rs738409
TM6SF2|E167K|Вариант способствует задержке жира в печени~The variant makes the liver retain fat|rs58542926
# Плохая переносимость алкоголя~Poor tolerance of alcohol
ALDH2|*2|Вариант замедляет разрушение ацетальдегида~The variant slows the breakdown of acetaldehyde|rs671
ADH1B|*2|Вариант ускоряет превращение этанола в ацетальдегид~The variant speeds the conversion of ethanol to acetaldehyde|rs1229984
# Рак молочной железы, яичников или простаты у родственников~Breast, ovarian or prostate cancer in relatives
BRCA1|5382insC|Это самый частый в России вариант высокого риска рака молочной железы и яичников~It is Russia's commonest high-risk variant for breast and ovarian cancer
BRCA1|185delAG|Вариант высокого риска рака молочной железы и яичников, частый у ашкеназов~A high-risk variant for breast and ovarian cancer, common in Ashkenazi Jews
BRCA1|4153delA|Вариант высокого риска рака яичников и молочной железы, частый в Восточной Европе~A high-risk variant for ovarian and breast cancer, common in Eastern Europe
BRCA2|6174delT|Вариант повышает риск рака молочной железы, яичников и простаты~The variant raises the risk of breast, ovarian and prostate cancer
CHEK2|1100delC|Вариант умеренно повышает риск рака молочной железы~The variant moderately raises the risk of breast cancer
HOXB13|G84E|Вариант повышает риск рака простаты~The variant raises the risk of prostate cancer
`;
