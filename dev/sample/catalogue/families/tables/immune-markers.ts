export const immuneMarkers = `
name|fact|causes|synonyms|offers # offers|roubles|when
# blood:cells/µL|1900|Частые или тяжёлые инфекции, контроль иммуносупрессии~Frequent or severe infections, or monitoring immunosuppression
Т-лимфоциты CD3~CD3 T cells|все зрелые Т-клетки~all mature T cells|Снижаются при иммунодефицитах и приёме глюкокортикоидов~Low in immune deficiency and on glucocorticoids|иммунограмма
Цитотоксические Т-лимфоциты CD8~CD8 cytotoxic T cells|клетки, уничтожающие заражённые клетки~cells that destroy infected cells|Повышаются при вирусных инфекциях~Raised in viral infections
В-лимфоциты CD19~CD19 B cells|предшественники клеток, образующих антитела~the forerunners of antibody-making cells|Снижаются после ритуксимаба, повышаются при хроническом лимфолейкозе~Low after rituximab; raised in chronic lymphocytic leukaemia
Естественные киллеры CD16/56~CD16/56 natural killer cells|лимфоциты врождённого иммунитета~lymphocytes of innate immunity|Повышаются при вирусных инфекциях и после нагрузки~Raised by viral infection and exercise|NK-клетки
Т-клетки CD3+CD56+~CD3+CD56+ T cells|Т-клетки с чертами естественных киллеров~T cells with natural killer features|Повышаются с возрастом и при хроническом воспалении~Raised with age and chronic inflammation|NKT
Активированные Т-лимфоциты HLA-DR~HLA-DR activated T cells|Т-клетки, отвечающие на антиген~T cells responding to an antigen|Повышаются при инфекциях и аутоиммунных болезнях~Raised in infection and autoimmune disease
Регуляторные Т-лимфоциты~Regulatory T cells|клетки, сдерживающие иммунный ответ~cells that restrain the immune response|Снижаются при некоторых врождённых нарушениях иммунной регуляции~Low in some inborn disorders of immune regulation|Treg
Наивные Т-хелперы CD45RA~CD45RA naive helper T cells|клетки, ещё не встречавшие антиген~cells that have not yet met an antigen|Снижаются с возрастом и при недостаточности тимуса~Fall with age and thymic failure
Т-хелперы памяти CD45RO~CD45RO memory helper T cells|клетки, сохраняющие память об антигене~cells that remember an antigen|Их доля растёт с возрастом и при хронических инфекциях~Their share grows with age and chronic infection
Переключённые В-клетки памяти~Switched memory B cells|клетки долгого антительного ответа~cells of the lasting antibody response|Снижаются при общем вариабельном иммунодефиците~Low in common variable immunodeficiency
Дважды негативные Т-лимфоциты~Double-negative T cells|альфа-бета-Т-клетки без CD4 и CD8~alpha-beta T cells without CD4 or CD8|Повышаются при аутоиммунном лимфопролиферативном синдроме~Raised in autoimmune lymphoproliferative syndrome
Гамма-дельта-Т-лимфоциты~Gamma-delta T cells|Т-клетки, защищающие кожу и слизистые~T cells that guard the skin and mucosa|Повышаются при некоторых инфекциях~Raised in some infections
Фагоцитарная активность нейтрофилов~Neutrophil phagocytosis|способность клеток поглощать бактерии~the cells' ability to engulf bacteria|Снижается при тяжёлых инфекциях и иммуносупрессии~Low in severe infection and immunosuppression|фагоцитоз|heparin:%
Окислительный взрыв нейтрофилов~Neutrophil oxidative burst|способность клеток убивать поглощённые микробы~the cells' ability to kill engulfed microbes|Резко снижается при хронической гранулематозной болезни~Very low in chronic granulomatous disease|бурст-тест|heparin:%
# serum:g/L|1700|Повторные бактериальные инфекции или изменённый уровень иммуноглобулинов~Recurrent bacterial infections or abnormal immunoglobulin levels
Подкласс IgG1~IgG1 subclass|основные антитела к белковым антигенам~the main antibodies to protein antigens|Снижается при общем вариабельном иммунодефиците~Low in common variable immunodeficiency
Подкласс IgG2~IgG2 subclass|антитела к капсулам бактерий~antibodies to bacterial capsules|Снижается при избирательном дефиците, часто вместе с IgA~Low in selective deficiency, often along with IgA
Подкласс IgG3~IgG3 subclass|антитела, сильнее других IgG активирующие комплемент~the IgG that best activates complement|Снижается у части людей с частыми инфекциями дыхательных путей~Low in some people with frequent airway infections
Подкласс IgG4~IgG4 subclass|самый малочисленный подкласс IgG~the least abundant IgG subclass|Повышается при IgG4-ассоциированной болезни и аллергии~Raised in IgG4-related disease and allergy
Иммуноглобулин D~Immunoglobulin D|антитело поверхности В-клеток~an antibody of the B cell surface|Повышается при дефиците мевалонаткиназы и IgD-миеломе~Raised in mevalonate kinase deficiency and IgD myeloma|IgD
Секреторный иммуноглобулин A~Secretory immunoglobulin A|главное антитело слизистых~the main antibody of mucous membranes|Снижается при дефиците IgA~Low in IgA deficiency|sIgA|saliva:mg/L
# serum:mg/L|2300|Отёки без крапивницы, нефрит, васкулит или повторные тяжёлые инфекции~Swelling without hives, nephritis, vasculitis or recurrent severe infections
C1-ингибитор, количество~C1 inhibitor level|белок, сдерживающий комплемент и образование брадикинина~a protein that restrains complement and bradykinin|Снижается при наследственном ангиоотёке I типа~Low in hereditary angioedema type I
C1-ингибитор, активность~C1 inhibitor function|проверка работы белка независимо от его количества~a check of how the protein works, whatever its level|Снижается при наследственном ангиоотёке I и II типов~Low in hereditary angioedema types I and II||plasma:%
Компонент комплемента C1q~Complement C1q|белок, запускающий классический путь~the protein that starts the classical pathway|Снижается при приобретённом ангиоотёке и волчанке~Low in acquired angioedema and lupus
Компонент комплемента C2~Complement C2|ранний белок классического пути~an early protein of the classical pathway|Снижается при наследственном дефиците и активной волчанке~Low in inherited deficiency and active lupus
Компонент комплемента C5~Complement C5|белок, начинающий сборку мембраноатакующего комплекса~the protein that starts the membrane attack complex|Его дефицит связан с менингококковыми инфекциями~Its deficiency is linked to meningococcal infections
Фактор B комплемента~Complement factor B|белок альтернативного пути~a protein of the alternative pathway|Снижается при активации этого пути~Low when that pathway is activated
Фактор H комплемента~Complement factor H|главный регулятор альтернативного пути~the main regulator of the alternative pathway|Может снижаться при атипичном гемолитико-уремическом синдроме~May be low in atypical haemolytic uraemic syndrome
Фактор I комплемента~Complement factor I|фермент, выключающий C3b~the enzyme that switches off C3b|Снижается при наследственном дефиците~Low in inherited deficiency
Общая активность комплемента CH50~Total complement activity CH50|проверка всего классического пути~a check of the whole classical pathway|Снижается при дефиците или расходе любого его компонента~Low when any of its components is lacking or used up||serum:U/mL
Циркулирующие иммунные комплексы~Circulating immune complexes|соединения антител с антигенами~antibodies bound to antigens|Повышаются при аутоиммунных болезнях и инфекциях~Raised in autoimmune disease and infection|ЦИК|serum:U/mL
Криоглобулины~Cryoglobulins|белки, выпадающие в осадок на холоде~proteins that precipitate in the cold|Появляются при гепатите C, болезнях крови и аутоиммунных болезнях~Appear in hepatitis C, blood disorders and autoimmune disease||serum:%
# serum:pg/mL|2200|Оценка активности воспаления по направлению иммунолога или ревматолога~Assessing inflammation, on an immunologist's or rheumatologist's referral
Интерлейкин-1 бета~Interleukin-1 beta|цитокин, вызывающий лихорадку~a cytokine that causes fever|Повышается при инфекциях и аутовоспалительных болезнях~Raised in infection and autoinflammatory disease|ИЛ-1, IL-1
Интерлейкин-2~Interleukin-2|фактор роста Т-клеток~a growth factor of T cells|Повышается при активации Т-клеток~Raised when T cells are activated|ИЛ-2, IL-2
Интерлейкин-4~Interleukin-4|цитокин, запускающий образование IgE~a cytokine that starts IgE production|Повышается при аллергии и гельминтозах~Raised in allergy and worm infection|ИЛ-4, IL-4
Интерлейкин-5~Interleukin-5|фактор роста эозинофилов~a growth factor of eosinophils|Повышается при эозинофильном воспалении~Raised in eosinophilic inflammation|ИЛ-5, IL-5
Интерлейкин-6~Interleukin-6|цитокин, запускающий синтез белков острой фазы~a cytokine that triggers acute-phase proteins|Повышается при инфекциях, травмах и артритах~Raised in infection, injury and arthritis|ИЛ-6, IL-6
Интерлейкин-8~Interleukin-8|цитокин, привлекающий нейтрофилы~a cytokine that attracts neutrophils|Повышается при бактериальном воспалении~Raised in bacterial inflammation|ИЛ-8, IL-8
Интерлейкин-10~Interleukin-10|противовоспалительный цитокин~an anti-inflammatory cytokine|Повышается при сепсисе и некоторых лимфомах~Raised in sepsis and some lymphomas|ИЛ-10, IL-10
Интерлейкин-17~Interleukin-17|цитокин защиты от грибов и бактерий~a cytokine of defence against fungi and bacteria|Повышается при псориазе и спондилоартритах~Raised in psoriasis and spondyloarthritis|ИЛ-17, IL-17
Интерлейкин-18~Interleukin-18|цитокин, усиливающий выработку интерферона гамма~a cytokine that boosts interferon gamma|Повышается при болезни Стилла и активации макрофагов~Raised in Still disease and macrophage activation|ИЛ-18, IL-18
Фактор некроза опухоли альфа~Tumour necrosis factor alpha|один из главных цитокинов воспаления~a leading cytokine of inflammation|Повышается при инфекциях и аутоиммунных болезнях~Raised in infection and autoimmune disease|ФНО, TNF
Интерферон гамма~Interferon gamma|цитокин, активирующий макрофаги~a cytokine that activates macrophages|Повышается при внутриклеточных инфекциях~Raised in intracellular infections
Интерферон альфа~Interferon alpha|противовирусный цитокин~an antiviral cytokine|Повышается при вирусных инфекциях и волчанке~Raised in viral infection and lupus
Фактор роста эндотелия сосудов~Vascular endothelial growth factor|белок, стимулирующий рост сосудов~a protein that makes vessels grow|Повышается при POEMS-синдроме, гипоксии и воспалении~Raised in POEMS syndrome, hypoxia and inflammation|VEGF
Растворимый рецептор интерлейкина-2~Soluble interleukin-2 receptor|маркер активации Т-клеток~a marker of T cell activation|Повышается при саркоидозе, лимфомах и гемофагоцитарном синдроме~Raised in sarcoidosis, lymphoma and haemophagocytic syndrome|sCD25|serum:U/mL
Неоптерин~Neopterin|продукт активированных макрофагов~a product of activated macrophages|Повышается при вирусных инфекциях и туберкулёзе~Raised in viral infection and tuberculosis||serum:nmol/L
# serum:µg/L|3900|Перенесённая анафилаксия, подозрение на мастоцитоз~Past anaphylaxis or suspected mastocytosis
Триптаза~Tryptase|фермент тучных клеток~an enzyme of mast cells|Повышается в первые часы анафилаксии, при мастоцитозе и наследственной альфа-триптаземии~Raised in the first hours of anaphylaxis, in mastocytosis and hereditary alpha-tryptasaemia
`;
