export const elements = `
name|fact|causes|synonyms|offers # offers|when
# serum:µg/L blood:µg/L urine:µg/L daily:µg/day hair:µg/g nails:µg/g|Подозрение на нехватку или избыточное поступление элемента~A suspected lack or excess of the element
Медь~Copper|часть ферментов обмена железа и соединительной ткани~part of enzymes that handle iron and connective tissue|Снижается при избытке цинка; при болезни Вильсона растёт выведение с мочой~Lowered by excess zinc; in Wilson disease more is lost in urine|Cu
Марганец~Manganese|кофактор антиоксидантных ферментов~a cofactor of antioxidant enzymes|Повышается у сварщиков и при болезнях печени~Raised in welders and in liver disease|Mn
Хром~Chromium|металл, поступающий с пищей и из сплавов~a metal that comes from food and alloys|Повышается при износе эндопротезов и работе в гальванике~Raised by worn joint implants and electroplating work|Cr
Кобальт~Cobalt|металл в составе витамина B12~the metal in vitamin B12|Повышается при износе эндопротезов и работе с твёрдыми сплавами~Raised by worn joint implants and hard-metal work|Co
Молибден~Molybdenum|кофактор ферментов обмена пуринов и сульфитов~a cofactor of purine and sulfite enzymes|Повышается от добавок и производственной пыли~Raised by supplements and industrial dust|Mo
Йод~Iodine|элемент в составе тиреоидных гормонов~the element in thyroid hormones|Снижается при нехватке в пище, повышается от амиодарона и контраста~Low with poor intake; raised by amiodarone and contrast dye||serum:µg/L urine:µg/L daily:µg/day hair:µg/g nails:µg/g
Цинк~Zinc|элемент, нужный для роста и заживления ран~an element needed for growth and wound healing|Снижается при нарушении всасывания, повышается от добавок~Low in malabsorption; raised by supplements|Zn|blood:µg/L urine:µg/L daily:µg/day hair:µg/g nails:µg/g
Селен~Selenium|часть антиоксидантных ферментов и дейодиназ~part of antioxidant enzymes and deiodinases|Повышается от добавок и бразильских орехов~Raised by supplements and Brazil nuts|Se|blood:µg/L urine:µg/L daily:µg/day hair:µg/g nails:µg/g
Железо~Iron|элемент в составе гемоглобина; его запас оценивают по ферритину~the element in haemoglobin, whose stores are judged by ferritin|Повышается при контакте с металлом, в моче — при лечении хелаторами~Raised by contact with the metal, and in urine by chelation|Fe|urine:µg/L daily:µg/day hair:µg/g nails:µg/g
Фтор~Fluoride|элемент зубной эмали и костей~an element of tooth enamel and bone|Повышается от воды с избытком фтора и при производстве алюминия~Raised by high-fluoride water and aluminium smelting||urine:mg/L
# serum:µg/L urine:µg/L hair:µg/g nails:µg/g|Оценка поступления элемента с водой, пищей или на работе~Assessing intake of the element from water, food or work
Бор~Boron|элемент растительной пищи и моющих средств~an element of plant foods and detergents|Повышается при контакте с борной кислотой и бурой~Raised by boric acid and borax
Кремний~Silicon|элемент злаков и питьевой воды~an element of cereals and drinking water|Повышается от добавок и при болезнях почек~Raised by supplements and kidney disease|Si
Литий как микроэлемент~Lithium as a trace element|щелочной металл, следы которого есть в воде~an alkali metal found in traces in water|Повышается от минеральных вод и препаратов лития~Raised by mineral waters and lithium medicines
Рубидий~Rubidium|щелочной металл, который ведёт себя как калий~an alkali metal that behaves like potassium|Зависит от потребления чая и кофе~Depends on tea and coffee intake|Rb
Стронций~Strontium|металл, замещающий кальций в костях~a metal that replaces calcium in bone|Повышается от богатой им воды и препаратов стронция~Raised by strontium-rich water and strontium medicines|Sr
Германий~Germanium|полупроводник для оптики и электроники~a semiconductor for optics and electronics|Повышается от добавок и на производстве~Raised by supplements and industrial exposure|Ge
Цирконий~Zirconium|металл керамики и зубных коронок~a metal of ceramics and dental crowns|Повышается при контакте с производственной пылью~Raised by industrial dust|Zr
# hair:µg/g nails:µg/g|Дополнение к анализам крови при оценке минерального состава~An addition to blood tests in a mineral assessment
Кальций~Calcium|главный минерал костей~the main mineral of bone|В волосах и ногтях зависит от жёсткости воды и не отражает уровень в крови~In hair and nails it depends on water hardness and does not reflect the blood level
Магний~Magnesium|кофактор сотен ферментов~a cofactor of hundreds of enzymes|В волосах и ногтях зависит от воды и косметики~In hair and nails it depends on water and cosmetics
Калий~Potassium|главный катион внутри клеток~the main cation inside cells|В волосах и ногтях зависит от пота и мытья~In hair and nails it depends on sweat and washing
Натрий~Sodium|главный катион вне клеток~the main cation outside cells|В волосах и ногтях зависит от пота и мытья~In hair and nails it depends on sweat and washing
Фосфор~Phosphorus|элемент костей и нуклеиновых кислот~an element of bone and nucleic acids|В волосах и ногтях мало связан с питанием~In hair and nails it bears little relation to diet
# serum:µg/L blood:µg/L urine:µg/L daily:µg/day hair:µg/g nails:µg/g|Контакт с токсичным элементом или признаки отравления~Exposure to a toxic element, or signs of poisoning
Свинец~Lead|тяжёлый металл, повреждающий нервную систему и кроветворение~a heavy metal that harms the nerves and blood formation|Повышается при контакте со старой краской, аккумуляторами и припоем~Raised by old paint, batteries and solder|Pb, тяжёлые металлы
Ртуть~Mercury|тяжёлый металл, повреждающий нервную систему и почки~a heavy metal that harms the nerves and kidneys|Повышается от хищной морской рыбы и паров ртути~Raised by predatory sea fish and mercury vapour|Hg, тяжёлые металлы
Кадмий~Cadmium|тяжёлый металл, который накапливается в почках~a heavy metal that builds up in the kidneys|Повышается у курящих и при производстве аккумуляторов~Raised by smoking and battery manufacture|Cd, тяжёлые металлы
Мышьяк~Arsenic|элемент, неорганические соединения которого ядовиты~an element whose inorganic compounds are poisonous|Повышается от загрязнённой воды, а в безвредной форме — от морепродуктов~Raised by contaminated water, and in a harmless form by seafood
Таллий~Thallium|металл, вызывающий нейропатию и выпадение волос~a metal that causes neuropathy and hair loss|Повышается при контакте со старыми ядами для грызунов и выбросами заводов~Raised by old rodent poisons and factory emissions|Tl
Алюминий~Aluminium|лёгкий металл, который выводят почки~a light metal that the kidneys excrete|Повышается при диализе и приёме антацидов~Raised by dialysis and antacids|Al
Никель~Nickel|металл сплавов и покрытий~a metal of alloys and plating|Повышается при сварке и работе в гальванике~Raised by welding and electroplating work|Ni
# serum:µg/L blood:µg/L urine:µg/L hair:µg/g nails:µg/g|Контакт с элементом на работе, из имплантатов или лекарств~Exposure to the element at work, or from implants or medicines
Сурьма~Antimony|компонент сплавов и огнезащитных составов~a component of alloys and flame retardants|Повышается при работе на плавильном производстве~Raised by smelting work|Sb
Барий~Barium|металл, растворимые соли которого ядовиты~a metal whose soluble salts are poisonous|Повышается от загрязнённой воды и при работе с пиротехникой~Raised by contaminated water and work with fireworks|Ba
Бериллий~Beryllium|металл, пыль которого повреждает лёгкие~a metal whose dust harms the lungs|Повышается при обработке бериллиевых сплавов~Raised by machining beryllium alloys
Висмут~Bismuth|металл в составе желудочных препаратов~a metal in some stomach medicines|Повышается при долгом приёме препаратов висмута~Raised by long use of bismuth medicines|Bi
Ванадий~Vanadium|добавка к стали, которая есть и в нефти~a steel additive also found in oil|Повышается при чистке мазутных котлов~Raised by cleaning oil-fired boilers
Вольфрам~Tungsten|тугоплавкий металл режущих инструментов~a hard metal of cutting tools|Повышается при заточке твёрдых сплавов~Raised by grinding hard metals
Олово~Tin|металл припоев и консервных банок~a metal of solder and food cans|Повышается при пайке и частом употреблении консервов~Raised by soldering and much canned food|Sn
Серебро~Silver|металл, избыток которого окрашивает кожу~a metal that in excess discolours the skin|Повышается от коллоидного серебра и повязок с серебром~Raised by colloidal silver and silver dressings
Золото~Gold|благородный металл украшений и зубных протезов~a noble metal of jewellery and dental work|Повышается при лечении препаратами золота~Raised by gold medicines|Au
Платина~Platinum|металл катализаторов и противоопухолевых средств~a metal of catalysts and cancer medicines|Надолго повышается после лечения цисплатином~Raised for a long time after cisplatin
Титан~Titanium|металл имплантатов и белых пигментов~a metal of implants and white pigments|Повышается при износе имплантатов~Raised by implant wear|Ti
Уран~Uranium|природный тяжёлый металл, токсичный для почек~a natural heavy metal that is toxic to the kidneys|Повышается от воды из скважин в гранитных породах~Raised by well water from granite rock||urine:µg/L hair:µg/g
`;
