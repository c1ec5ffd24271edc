export const urineChemistry = `
name|offers|roubles|fact|causes|synonyms # when
# Отклонения электролитов крови, отёки, высокое давление~Abnormal blood electrolytes, swelling or high blood pressure
Натрий~Sodium|daily:mmol/day urine:mmol/L|350|электролит, выведение которого отражает потребление соли~an electrolyte whose excretion reflects salt intake|Повышается от солёной пищи и диуретиков, снижается при обезвоживании~Raised by salty food and diuretics; low in dehydration
Калий~Potassium|daily:mmol/day urine:mmol/L|350|электролит, выведением которого управляет альдостерон~an electrolyte whose excretion aldosterone controls|Повышается при приёме диуретиков и гиперальдостеронизме~Raised by diuretics and aldosteronism
Хлор~Chloride|daily:mmol/day urine:mmol/L|350|анион, помогающий найти причину алкалоза~an anion that helps find the cause of alkalosis|Снижается после рвоты, повышается при приёме диуретиков~Low after vomiting; raised by diuretics
Осмоляльность~Osmolality|urine:mOsm/kg daily:mOsm/kg|990|мера концентрирующей способности почек~a measure of how well the kidneys concentrate|Снижается при несахарном диабете и обильном питье~Low in diabetes insipidus and heavy drinking of water
# Камни в почках или нарушения минерального обмена~Kidney stones or mineral disorders
Кальций-креатининовое соотношение~Calcium/creatinine ratio|urine:mmol/mmol|490|оценка потерь кальция без суточного сбора~an estimate of calcium loss without a 24-hour collection|Повышается при гиперкальциурии и избытке витамина D~Raised in hypercalciuria and vitamin D excess
Фосфор~Phosphate|daily:mmol/day urine:mmol/L|350|минерал, выведение которого усиливает паратгормон~a mineral whose excretion parathyroid hormone increases|Повышается при гиперпаратиреозе и поражении канальцев~Raised in hyperparathyroidism and tubular damage
Магний~Magnesium|daily:mmol/day urine:mmol/L|450|минерал, препятствующий образованию камней~a mineral that hinders stone formation|Снижается при нехватке в пище, повышается при приёме диуретиков~Low with poor intake; raised by diuretics
Мочевая кислота~Uric acid|daily:mmol/day urine:mmol/L|350|конечный продукт обмена пуринов~the end product of purines|Повышается при обилии мяса в рационе и распаде клеток~Raised by a meat-rich diet and cell breakdown|ураты
Оксалаты~Oxalate|daily:mmol/day urine:mmol/mol*|1500|соли, из которых состоит большинство камней~the salt that most stones are made of|Повышаются от щавеля, шпината, витамина C и при болезнях кишечника~Raised by sorrel, spinach, vitamin C and bowel disease
Цитраты~Citrate|daily:mmol/day urine:mmol/mol*|1700|естественная защита от кальциевых камней~a natural defence against calcium stones|Снижаются при ацидозе и нехватке калия~Low in acidosis and potassium deficiency
# Оценка работы почек и поиск их повреждения~Assessing kidney function and looking for damage
Креатинин~Creatinine|daily:mmol/day urine:mmol/L|320|продукт обмена мышц, который выводится почти равномерно~a muscle product excreted at a nearly steady rate|Зависит от мышечной массы, питья и полноты сбора~Depends on muscle mass, fluid intake and a complete collection
Мочевина~Urea|daily:mmol/day urine:mmol/L|320|конечный продукт обмена белков~the end product of protein metabolism|Повышается при белковой диете, снижается при недоедании~Raised by a high-protein diet; low in undernutrition
Глюкоза~Glucose|daily:mmol/day urine:mmol/L|300|сахар, который почки обычно почти полностью возвращают в кровь~a sugar that the kidneys normally reclaim almost fully|Появляется при диабете, беременности и приёме глифлозинов~Appears in diabetes, in pregnancy and on gliflozins
Белок-креатининовое соотношение~Protein/creatinine ratio|urine:mg/mmol|490|оценка потерь белка без суточного сбора~an estimate of protein loss without a 24-hour collection|Повышается при болезнях почек, преэклампсии и после нагрузки~Raised in kidney disease, pre-eclampsia and after exercise
Бета-2-микроглобулин~Beta-2 microglobulin|urine:mg/L|1200|малый белок, который захватывают почечные канальцы~a small protein that the kidney tubules take up|Повышается при повреждении канальцев~Raised in tubular damage
Альфа-1-микроглобулин~Alpha-1 microglobulin|urine:mg/L|1400|устойчивый в кислой моче маркер работы канальцев~a tubular marker that is stable in acid urine|Повышается при интерстициальном нефрите и действии тяжёлых металлов~Raised in interstitial nephritis and by heavy metals
Липокалин NGAL~Lipocalin NGAL|urine:ng/mL|3900|ранний маркер повреждения почек~an early marker of kidney injury|Повышается при остром повреждении почек и мочевой инфекции~Raised in acute kidney injury and urinary infection
Белок Бенс-Джонса~Bence Jones protein|daily urine|2900|моноклональные лёгкие цепи иммуноглобулинов~monoclonal immunoglobulin light chains|Появляется при миеломе и AL-амилоидозе~Appears in myeloma and AL amyloidosis
Электрофорез белков~Protein electrophoresis|daily|1900|определение того, какие белки теряют почки~a way to see which proteins the kidneys lose|Картина различается при поражении клубочков и канальцев~The pattern differs in glomerular and tubular damage
# Приступы боли в животе или пузыри на коже после солнца~Attacks of abdominal pain, or skin blisters after sun
Порфобилиноген~Porphobilinogen|urine:mg/L daily:mg/day|2100|предшественник гема~a precursor of haem|Резко повышается при приступе острой порфирии~Rises sharply in an acute porphyria attack
Дельта-аминолевулиновая кислота~Delta-aminolevulinic acid|urine:mg/L daily:mg/day|2100|первый продукт синтеза гема~the first product of haem synthesis|Повышается при острых порфириях и отравлении свинцом~Raised in acute porphyria and lead poisoning
Порфирины общие~Total porphyrins|urine:nmol/L daily:nmol/day|2600|светочувствительные продукты синтеза гема~light-sensitive products of haem synthesis|Повышаются при порфириях и болезнях печени~Raised in porphyria and liver disease
# Контроль лечения остеопороза~Monitoring osteoporosis treatment
Дезоксипиридинолин~Deoxypyridinoline|urine:nmol/mmol*|2200|продукт распада костного коллагена~a breakdown product of bone collagen|Повышается при ускоренной потере кости~Raised in rapid bone loss|ДПИД
N-телопептид коллагена I типа~Type I collagen N-telopeptide|urine:nmol/mmol*|2400|маркер разрушения кости~a marker of bone resorption|Повышается после менопаузы, снижается при приёме бисфосфонатов~Raised after the menopause; lowered by bisphosphonates|NTx
# Подозрение на наследственную болезнь обмена~A suspected inherited metabolic disease
Гликозаминогликаны~Glycosaminoglycans|urine:mg/mmol*|3200|углеводные цепи соединительной ткани~sugar chains of connective tissue|Повышаются при мукополисахаридозах~Raised in mucopolysaccharidoses
Сукцинилацетон~Succinylacetone|urine:mmol/mol*|3400|токсичный продукт обмена тирозина~a toxic product of tyrosine|Повышается при тирозинемии I типа~Raised in tyrosinaemia type I
# Мочекаменная болезнь~Kidney stone disease
Химический состав~Chemical composition|stone|3900|определение солей камня инфракрасной спектроскопией~the salts of a stone, found by infrared spectroscopy|Зависит от питья, рациона, инфекций и обмена веществ~Depends on fluids, diet, infection and metabolism|анализ камня
# Тёмная моча или изменение её объёма~Dark urine or a change in its volume
Миоглобин~Myoglobin|urine:µg/L|1200|мышечный белок, запасающий кислород~the muscle protein that stores oxygen|Появляется при разрушении мышц~Appears when muscle breaks down
Гемосидерин~Haemosiderin|urine|900|содержащий железо пигмент в клетках канальцев~an iron pigment in tubule cells|Появляется при длительном гемолизе в сосудах~Appears in lasting haemolysis within vessels
`;
