export const fattyAcids = `
name|fact|causes|offers|synonyms # offers|when
# serum:µmol/L blood:%|Оценка жиров рациона, нарушение всасывания, внутривенное питание~Assessing dietary fat, malabsorption or intravenous feeding
Омега-3 индекс~Omega-3 index|доля ЭПК и ДГК в мембранах эритроцитов~the share of EPA and DHA in red cell membranes|Снижается, если в рационе мало жирной рыбы~Low when the diet has little oily fish|blood:%
Эйкозапентаеновая кислота~Eicosapentaenoic acid|омега-3 кислота морской рыбы~an omega-3 acid of sea fish|Повышается при приёме рыбьего жира~Raised by fish oil||ЭПК, EPA
Докозагексаеновая кислота~Docosahexaenoic acid|омега-3 кислота мозга и сетчатки~an omega-3 acid of the brain and retina|Снижается при рационе без рыбы~Low on a diet without fish||ДГК, DHA
Докозапентаеновая кислота~Docosapentaenoic acid|промежуточная омега-3 кислота между ЭПК и ДГК~the omega-3 acid between EPA and DHA|Зависит от потребления рыбы~Depends on fish intake
Альфа-линоленовая кислота~Alpha-linolenic acid|незаменимая растительная омега-3 кислота~the essential plant omega-3 acid|Повышается от льняного масла и грецких орехов~Raised by linseed oil and walnuts
Линолевая кислота~Linoleic acid|незаменимая омега-6 кислота~the essential omega-6 acid|Снижается при нарушении всасывания жиров~Low in fat malabsorption
Гамма-линоленовая кислота~Gamma-linolenic acid|омега-6 кислота, образующаяся из линолевой~an omega-6 acid made from linoleic acid|Повышается при приёме масла примулы вечерней~Raised by evening primrose oil
Дигомо-гамма-линоленовая кислота~Dihomo-gamma-linolenic acid|предшественник арахидоновой кислоты~the precursor of arachidonic acid|Снижается при нехватке незаменимых жирных кислот~Low in essential fatty acid deficiency
Арахидоновая кислота~Arachidonic acid|омега-6 кислота, предшественник простагландинов~an omega-6 acid, the precursor of prostaglandins|Зависит от потребления мяса и яиц и от собственного синтеза~Depends on meat and egg intake and on the body's own synthesis
Олеиновая кислота~Oleic acid|главная омега-9 кислота~the main omega-9 acid|Повышается от оливкового масла и при высоких триглицеридах~Raised by olive oil and high triglycerides
Пальмитолеиновая кислота~Palmitoleic acid|омега-7 кислота, отражающая синтез жира в печени~an omega-7 acid that reflects fat synthesis in the liver|Повышается при избытке углеводов и алкоголя~Raised by excess carbohydrate and alcohol
Пальмитиновая кислота~Palmitic acid|главная насыщенная жирная кислота~the main saturated fatty acid|Повышается при избытке калорий~Raised by excess calories
Стеариновая кислота~Stearic acid|насыщенная кислота животных жиров и какао~a saturated acid of animal fat and cocoa|Зависит от рациона и собственного синтеза~Depends on diet and the body's own synthesis
Миристиновая кислота~Myristic acid|насыщенная кислота молочного жира~a saturated acid of dairy fat|Повышается от сливочного и кокосового масла~Raised by butter and coconut oil
Элаидиновая кислота~Elaidic acid|главная промышленная трансжирная кислота~the main industrial trans fatty acid|Повышается от частично гидрогенизированных жиров~Raised by partly hydrogenated fats||трансжиры
# plasma:µmol/L|Подозрение на пероксисомную болезнь~A suspected peroxisomal disorder
Гексакозановая кислота (C26:0)~Hexacosanoic acid (C26:0)|жирная кислота с очень длинной цепью~a very-long-chain fatty acid|Повышается при адренолейкодистрофии~Raised in adrenoleukodystrophy||ОДЦЖК, VLCFA
Фитановая кислота~Phytanic acid|разветвлённая кислота молочного и говяжьего жира~a branched acid of dairy and beef fat|Повышается при болезни Рефсума~Raised in Refsum disease
Пристановая кислота~Pristanic acid|продукт окисления фитановой кислоты~the oxidation product of phytanic acid|Повышается при дефектах пероксисомного окисления~Raised in peroxisomal oxidation defects
# plasma:µmol/L|Уточнение результата скрининга новорождённых, контроль болезни обмена~Following up newborn screening, or monitoring a metabolic disease
Пропионилкарнитин~Propionylcarnitine|соединение карнитина с пропионатом~carnitine bound to propionate|Повышается при пропионовой и метилмалоновой ацидемиях~Raised in propionic and methylmalonic acidaemia
Изовалерилкарнитин~Isovalerylcarnitine|продукт неполного распада лейцина~a product of incomplete leucine breakdown|Повышается при изовалериановой ацидемии~Raised in isovaleric acidaemia
Глутарилкарнитин~Glutarylcarnitine|продукт неполного распада лизина~a product of incomplete lysine breakdown|Повышается при глутаровой ацидурии I типа~Raised in glutaric aciduria type I
Октаноилкарнитин~Octanoylcarnitine|продукт неполного окисления жиров~a product of incomplete fat oxidation|Повышается при дефиците MCAD~Raised in MCAD deficiency
`;
