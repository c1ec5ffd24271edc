export const aminoAcids = `
name|fact|causes|offers # offers|when
# plasma:µmol/L urine:mmol/mol*|Подозрение на нарушение обмена аминокислот, контроль лечебного питания~A suspected amino acid disorder, or monitoring a medical diet
Аланин~Alanine|аминокислота, переносящая азот из мышц в печень~an amino acid that carries nitrogen from muscle to liver|Повышается при лактатацидозе~Raised in lactic acidosis
Аргинин~Arginine|аминокислота цикла мочевины и источник оксида азота~a urea cycle amino acid and the source of nitric oxide|В крови повышается при дефиците аргиназы, в моче — при цистинурии~Raised in blood in arginase deficiency, and in urine in cystinuria
Аспарагин~Asparagine|заменимая аминокислота, амид аспартата~a non-essential amino acid, the amide of aspartate|Снижается при лечении аспарагиназой~Lowered by asparaginase treatment
Аспарагиновая кислота~Aspartic acid|аминокислота, нужная для синтеза мочевины и нуклеотидов~an amino acid needed to make urea and nucleotides|В крови повышается при гемолизе, в моче — при дикарбоксильной аминоацидурии~Raised in blood by haemolysis, and in urine in dicarboxylic aminoaciduria
Валин~Valine|незаменимая аминокислота с разветвлённой цепью~an essential branched-chain amino acid|Повышается при болезни кленового сиропа~Raised in maple syrup urine disease
Лейцин~Leucine|незаменимая аминокислота, стимулирующая синтез белка~an essential amino acid that stimulates protein synthesis|Повышается при болезни кленового сиропа и приёме BCAA~Raised in maple syrup urine disease and by BCAA supplements
Изолейцин~Isoleucine|незаменимая аминокислота, изомер лейцина~an essential amino acid, an isomer of leucine|Повышается при болезни кленового сиропа, снижается при нехватке белка~Raised in maple syrup urine disease; low with poor protein intake
Аллоизолейцин~Alloisoleucine|побочный продукт обмена изолейцина~a by-product of isoleucine|Появляется при болезни кленового сиропа~Appears in maple syrup urine disease|plasma:µmol/L
Гистидин~Histidine|незаменимая аминокислота, предшественник гистамина~an essential amino acid, the precursor of histamine|Повышается при гистидинемии~Raised in histidinaemia
Глицин~Glycine|простейшая аминокислота и нейромедиатор~the simplest amino acid and a neurotransmitter|Повышается при некетотической гиперглицинемии и приёме вальпроатов~Raised in non-ketotic hyperglycinaemia and on valproate|plasma:µmol/L urine:mmol/mol* csf:µmol/L
Глутамин~Glutamine|главный переносчик аммиака~the main carrier of ammonia|Повышается при дефектах цикла мочевины~Raised in urea cycle defects
Глутаминовая кислота~Glutamic acid|аминокислота и возбуждающий нейромедиатор~an amino acid and excitatory neurotransmitter|Повышается при долгом хранении образца~Raised when the specimen is stored too long
Лизин~Lysine|незаменимая аминокислота, нужная для синтеза карнитина~an essential amino acid needed to make carnitine|В крови повышается при гиперлизинемии, в моче — при цистинурии~Raised in blood in hyperlysinaemia, and in urine in cystinuria
Метионин~Methionine|незаменимая серосодержащая аминокислота~an essential sulfur amino acid|Повышается при классической гомоцистинурии и болезнях печени~Raised in classic homocystinuria and liver disease
Орнитин~Ornithine|промежуточное звено цикла мочевины~an intermediate of the urea cycle|Повышается при гиратной атрофии сетчатки и синдроме HHH~Raised in gyrate atrophy and HHH syndrome
Пролин~Proline|аминокислота, которой богат коллаген~an amino acid abundant in collagen|Повышается при гиперпролинемии и лактатацидозе~Raised in hyperprolinaemia and lactic acidosis
Гидроксипролин~Hydroxyproline|продукт распада коллагена~a breakdown product of collagen|Повышается при ускоренном обмене кости и после желатина~Raised by rapid bone turnover and gelatin
Серин~Serine|аминокислота, нужная для липидов мозга~an amino acid needed for brain lipids|Снижается при дефектах его синтеза~Low in defects of its synthesis|plasma:µmol/L urine:mmol/mol* csf:µmol/L
Таурин~Taurine|производное цистеина, входящее в жёлчные кислоты~a cysteine derivative found in bile acids|Повышается после энергетических напитков и при дефиците сульфитоксидазы~Raised by energy drinks and sulfite oxidase deficiency
Тирозин~Tyrosine|предшественник катехоламинов и меланина~the precursor of catecholamines and melanin|Повышается при тирозинемиях и болезнях печени~Raised in tyrosinaemia and liver disease
Треонин~Threonine|незаменимая аминокислота, которой богата слизь кишечника~an essential amino acid abundant in gut mucus|Повышается при дефиците цитрина, снижается при недоедании~Raised in citrin deficiency; low in undernutrition
Триптофан~Tryptophan|незаменимая аминокислота, предшественник серотонина~an essential amino acid, the precursor of serotonin|При болезни Хартнупа теряется с мочой и снижается в крови~In Hartnup disease it is lost in urine and falls in blood
Фенилаланин~Phenylalanine|незаменимая аминокислота, предшественник тирозина~an essential amino acid, the precursor of tyrosine|Повышается при фенилкетонурии~Raised in phenylketonuria
Цистин~Cystine|плохо растворимая форма цистеина~a poorly soluble form of cysteine|При цистинурии выводится с мочой в избытке и образует камни~In cystinuria it is excreted in excess and forms stones|plasma:µmol/L urine:mmol/mol* daily:µmol/day
Цитруллин~Citrulline|аминокислота цикла мочевины, которую образует и кишечник~a urea cycle amino acid also made by the gut|Повышается при цитруллинемии, снижается при синдроме короткой кишки~Raised in citrullinaemia; low in short bowel syndrome
Аргининоянтарная кислота~Argininosuccinic acid|предшественник аргинина в цикле мочевины~the precursor of arginine in the urea cycle|Появляется при дефиците аргининосукцинатлиазы~Appears in argininosuccinate lyase deficiency
Гомоцитруллин~Homocitrulline|производное лизина~a derivative of lysine|Повышается при синдроме HHH~Raised in HHH syndrome
Цистатионин~Cystathionine|промежуточное звено между гомоцистеином и цистеином~the step between homocysteine and cysteine|Повышается при дефиците витамина B6~Raised in vitamin B6 deficiency
Саркозин~Sarcosine|метилированный глицин~methylated glycine|Повышается при саркозинемии и дефиците фолатов~Raised in sarcosinaemia and folate deficiency
Бета-аланин~Beta-alanine|составная часть карнозина~a building block of carnosine|Повышается при приёме спортивных добавок~Raised by sports supplements
Гамма-аминомасляная кислота~Gamma-aminobutyric acid|тормозной нейромедиатор~an inhibitory neurotransmitter|Повышается при приёме вигабатрина и дефиците ГАМК-трансаминазы~Raised by vigabatrin and GABA transaminase deficiency
Альфа-аминоадипиновая кислота~Alpha-aminoadipic acid|продукт распада лизина~a breakdown product of lysine|Повышается при альфа-аминоадипиновой ацидурии~Raised in alpha-aminoadipic aciduria
Бета-аминоизомасляная кислота~Beta-aminoisobutyric acid|продукт распада тимина~a breakdown product of thymine|Повышается при распаде тканей и как безвредная наследственная черта~Raised by tissue breakdown and as a harmless inherited trait
3-метилгистидин~3-methylhistidine|продукт распада мышечных белков~a breakdown product of muscle protein|Повышается при потере мышц и после мясной пищи~Raised by muscle loss and by eating meat
Карнозин~Carnosine|дипептид мышечной ткани~a dipeptide of muscle|Повышается после мясной пищи и при дефиците карнозиназы~Raised by eating meat and in carnosinase deficiency
Фосфоэтаноламин~Phosphoethanolamine|субстрат щелочной фосфатазы~a substrate of alkaline phosphatase|Повышается при гипофосфатазии~Raised in hypophosphatasia
Пипеколиновая кислота~Pipecolic acid|продукт обмена лизина в пероксисомах~a lysine product handled by peroxisomes|Повышается при пероксисомных болезнях и пиридоксинзависимой эпилепсии~Raised in peroxisomal disorders and pyridoxine-dependent epilepsy
Гуанидиноацетат~Guanidinoacetate|предшественник креатина~the precursor of creatine|Повышается при дефиците GAMT, снижается при дефиците AGAT~Raised in GAMT deficiency; low in AGAT deficiency
`;
