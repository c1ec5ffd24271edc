export const tissueMarkers = `
name|fact|roubles # when
# Выбор лечения и оценка прогноза при известной опухоли~Choosing treatment and judging the outlook for a known tumour
рецепторы эстрогена~oestrogen receptor|чувствительность опухоли к гормональной терапии~a tumour's sensitivity to hormone therapy
рецепторы прогестерона~progesterone receptor|гормональную зависимость опухолей молочной железы и матки~hormone dependence of breast and uterine tumours
HER2|избыток рецептора, на который действует трастузумаб~an excess of the receptor that trastuzumab targets|5900
Ki-67|долю делящихся клеток~the share of dividing cells
PD-L1|белок, по которому отбирают пациентов для иммунотерапии~a protein used to select patients for immunotherapy|14900
ALK|белок, появляющийся при перестройке гена ALK~the protein made when the ALK gene is rearranged|8900
ROS1|возможную перестройку гена ROS1~a possible ROS1 rearrangement|8900
pan-TRK|возможную перестройку генов NTRK~a possible NTRK rearrangement|9900
клаудин 18.2~claudin 18.2|мишень для лечения рака желудка~a treatment target in stomach cancer|12900
MLH1|сохранность белка репарации, который чаще других утрачен в опухолях~whether the most often lost mismatch repair protein is kept
MSH2|сохранность белка репарации, утрата которого типична для синдрома Линча~whether a repair protein typically lost in Lynch syndrome is kept
MSH6|сохранность белка репарации, работающего в паре с MSH2~whether the repair partner of MSH2 is kept
PMS2|сохранность белка репарации, работающего в паре с MLH1~whether the repair partner of MLH1 is kept
p53|косвенные признаки мутации TP53~indirect signs of a TP53 mutation
p16|изменения клеток, связанные с онкогенными типами ВПЧ~cell changes linked to high-risk HPV
IDH1 R132H|самую частую мутацию IDH в глиомах~the commonest IDH mutation in gliomas
ATRX|утрату белка, типичную для астроцитом~a protein loss typical of astrocytomas
рецептор соматостатина 2~somatostatin receptor 2|мишень для лечения нейроэндокринных опухолей~a treatment target in neuroendocrine tumours
# Уточнение типа и происхождения опухоли после гистологии~Defining a tumour's type and origin after histology
панцитокератин~pan-cytokeratin|эпителиальную природу клеток~the epithelial nature of cells
цитокератин 7~cytokeratin 7|эпителий лёгкого, молочной железы и яичника~lung, breast and ovarian epithelium
цитокератин 20~cytokeratin 20|кишечный эпителий, уротелий и клетки Меркеля~bowel epithelium, urothelium and Merkel cells
цитокератин 5/6~cytokeratin 5/6|плоский эпителий, базальные клетки и мезотелий~squamous, basal and mesothelial cells
цитокератин 19~cytokeratin 19|эпителий жёлчных протоков и папиллярного рака щитовидной железы~bile duct epithelium and papillary thyroid cancer
EMA|эпителиальные клетки и клетки менингиом~epithelial and meningioma cells
Ber-EP4|отличие аденокарциномы от мезотелиомы~the difference between adenocarcinoma and mesothelioma
p63|базальные и миоэпителиальные клетки~basal and myoepithelial cells
p40|плоскоклеточную дифференцировку~squamous differentiation
TTF-1|происхождение из лёгкого или щитовидной железы~an origin in the lung or thyroid
напсин A~napsin A|клетки аденокарциномы лёгкого~lung adenocarcinoma cells
CDX2|кишечную дифференцировку~intestinal differentiation
SATB2|происхождение из толстой кишки или костной ткани~an origin in the large bowel or bone
GATA3|происхождение из молочной железы или уротелия~an origin in the breast or urothelium
маммаглобин~mammaglobin|происхождение из молочной железы~an origin in the breast
E-кадгерин~E-cadherin|отличие протокового рака молочной железы от долькового~the difference between ductal and lobular breast cancer
PAX8|происхождение из почки, яичника или щитовидной железы~an origin in the kidney, ovary or thyroid
WT1|серозные опухоли яичника и мезотелий~serous ovarian tumours and mesothelium
NKX3.1|происхождение из простаты~an origin in the prostate
AMACR|фермент, которого много в клетках рака простаты~an enzyme abundant in prostate cancer cells
рецепторы андрогенов~androgen receptor|чувствительность клеток к мужским гормонам~the cells' sensitivity to male hormones
HepPar-1|печёночную дифференцировку~liver cell differentiation
глипикан-3~glypican-3|клетки рака печени и опухоли желточного мешка~liver cancer and yolk sac tumour cells
карбоангидраза IX~carbonic anhydrase IX|клетки светлоклеточного рака почки~clear cell kidney cancer cells
кальретинин~calretinin|мезотелий и нервные клетки кишечника~mesothelium and nerve cells of the gut
ингибин альфа~inhibin alpha|опухоли стромы полового тяжа и коры надпочечника~sex cord and adrenal cortex tumours
SALL4|герминогенную природу опухоли~the germ cell nature of a tumour
OCT3/4|клетки семиномы и эмбрионального рака~seminoma and embryonal carcinoma cells
синаптофизин~synaptophysin|нейроэндокринную дифференцировку~neuroendocrine differentiation
хромогранин A~chromogranin A|секреторные гранулы нейроэндокринных клеток~the granules of neuroendocrine cells
CD56|нейроэндокринные клетки и естественные киллеры~neuroendocrine and natural killer cells
S100|меланоциты и клетки оболочек нервов~melanocytes and nerve sheath cells
SOX10|ядра меланоцитов и шванновских клеток~the nuclei of melanocytes and Schwann cells
мелан-A~Melan-A|меланоцитарную природу клеток~the melanocytic nature of cells
HMB-45|незрелые меланосомы~immature melanosomes
PRAME|белок, который чаще есть в меланоме, чем в невусе~a protein commoner in melanoma than in moles
виментин~vimentin|белок мезенхимальных клеток~a protein of mesenchymal cells
десмин~desmin|мышечную дифференцировку~muscle differentiation
гладкомышечный актин~smooth muscle actin|гладкие мышцы и миофибробласты~smooth muscle and myofibroblasts
миогенин~myogenin|клетки рабдомиосаркомы~rhabdomyosarcoma cells
CD31|эндотелий сосудов~the lining of blood vessels
CD34|эндотелий и незрелые клетки крови~endothelium and immature blood cells
подопланин~podoplanin|лимфатические сосуды и мезотелий~lymphatic vessels and mesothelium
CD117|стромальные опухоли кишечника и тучные клетки~gut stromal tumours and mast cells
DOG1|стромальные опухоли желудка и кишечника~gastrointestinal stromal tumours
STAT6|клетки солитарной фиброзной опухоли~solitary fibrous tumour cells
бета-катенин~beta-catenin|накопление белка в ядрах, типичное для десмоидной опухоли~the nuclear build-up typical of desmoid tumours
CD99|белок, которого много в саркоме Юинга~a protein abundant in Ewing sarcoma
GFAP|глиальную природу клеток~the glial nature of cells
INI1|утрату белка, типичную для рабдоидных опухолей~a protein loss typical of rhabdoid tumours
BAP1|утрату белка, типичную для мезотелиомы~a protein loss typical of mesothelioma
# Уточнение природы изменений в лимфоузле или костном мозге~Defining changes in a lymph node or bone marrow
CD45|принадлежность клеток к лейкоцитам~that cells are white blood cells
CD3|Т-лимфоциты~T cells
CD4|Т-хелперы~helper T cells
CD8|цитотоксические Т-лимфоциты~cytotoxic T cells
CD5|Т-клетки и клетки некоторых В-клеточных лимфом~T cells and some B cell lymphomas
CD10|клетки центров лимфоидных фолликулов~germinal centre cells
CD15|гранулоциты и клетки лимфомы Ходжкина~granulocytes and Hodgkin lymphoma cells
CD20|В-лимфоциты, на которые действует ритуксимаб~the B cells that rituximab targets
CD23|дендритные клетки фолликулов и клетки хронического лимфолейкоза~follicular dendritic and chronic lymphocytic leukaemia cells
CD30|клетки лимфомы Ходжкина и анапластической лимфомы~Hodgkin and anaplastic lymphoma cells
CD68|макрофаги~macrophages
CD79a|В-клетки разной зрелости~B cells at many stages
CD1a|клетки Лангерганса~Langerhans cells
PAX5|ядра В-клеток~the nuclei of B cells
BCL2|отличие фолликулярной лимфомы от реактивных фолликулов~the difference between follicular lymphoma and reactive follicles
BCL6|происхождение из центра фолликула~a germinal centre origin
MUM1|поздние стадии созревания В-клеток~late stages of B cell maturing
циклин D1~cyclin D1|клетки мантийноклеточной лимфомы~mantle cell lymphoma cells
TdT|лимфобласты~lymphoblasts
миелопероксидаза~myeloperoxidase|миелоидную природу клеток~the myeloid nature of cells
# Поиск причины хронического воспаления в биоптате~Finding the cause of chronic inflammation in a biopsy
CD138|плазматические клетки, например при хроническом эндометрите~plasma cells, as in chronic endometritis
IgG4|плазматические клетки, образующие IgG4~plasma cells that make IgG4
антигены цитомегаловируса~cytomegalovirus antigens|заражённые вирусом клетки~cells infected by the virus
антигены Helicobacter pylori~Helicobacter pylori antigens|бактерии на слизистой желудка~the bacteria on the stomach lining
# Расширенная панель при трудном морфологическом диагнозе~An extended panel for a difficult tissue diagnosis
цитокератин 8/18~cytokeratin 8/18|простой железистый эпителий~simple glandular epithelium
высокомолекулярный цитокератин~high-molecular-weight cytokeratin|базальный слой желёз простаты~the basal layer of prostate glands
GCDFP-15|апокринную дифференцировку~apocrine differentiation
уроплакин II~uroplakin II|происхождение из уротелия~a urothelial origin
аргиназа-1~arginase-1|клетки печени и опухолей из них~liver cells and their tumours
INSM1|ядра нейроэндокринных клеток~the nuclei of neuroendocrine cells
кальдесмон~caldesmon|зрелые гладкомышечные клетки~mature smooth muscle cells
кальпонин~calponin|миоэпителий и гладкие мышцы~myoepithelium and smooth muscle
MyoD1|раннюю скелетно-мышечную дифференцировку~early skeletal muscle differentiation
ERG|ядра эндотелия и клеток части опухолей простаты~the nuclei of endothelium and of some prostate tumours
TLE1|клетки синовиальной саркомы~synovial sarcoma cells
Brachyury|клетки хордомы~chordoma cells
OLIG2|ядра клеток диффузных глиом~the nuclei of diffuse glioma cells
H3 K27M|мутантный гистон срединных глиом~the mutant histone of midline gliomas
CD2|Т-клетки и естественные киллеры~T cells and natural killer cells
CD7|утрату маркера, частую при Т-клеточных лимфомах~a marker loss common in T cell lymphomas
CD21|сеть дендритных клеток фолликулов~the follicular dendritic cell network
CD61|мегакариоциты~megakaryocytes
CD163|моноциты и макрофаги~monocytes and macrophages
C4d|отложение комплемента при отторжении трансплантата~complement deposits in transplant rejection
`;
