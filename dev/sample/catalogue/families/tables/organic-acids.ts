export const organicAcids = `
name|fact|causes # offers|when
# urine:mmol/mol*|Ацидоз, гипогликемия или задержка развития при подозрении на болезнь обмена~Acidosis, low blood sugar or developmental delay when a metabolic disease is suspected
Метилмалоновая кислота~Methylmalonic acid|метаболит, для переработки которого нужен витамин B12~a metabolite whose processing needs vitamin B12|Повышается при дефиците B12 и метилмалоновой ацидемии~Raised in B12 deficiency and methylmalonic acidaemia
Метиллимонная кислота~Methylcitric acid|побочный продукт обмена пропионата~a by-product of propionate|Повышается при пропионовой и метилмалоновой ацидемиях~Raised in propionic and methylmalonic acidaemia
3-гидроксипропионовая кислота~3-hydroxypropionic acid|продукт окисления пропионата~an oxidation product of propionate|Повышается при пропионовой ацидемии и росте кишечных бактерий~Raised in propionic acidaemia and gut bacterial overgrowth
Глутаровая кислота~Glutaric acid|продукт обмена лизина и триптофана~a product of lysine and tryptophan|Повышается при глутаровых ацидуриях~Raised in the glutaric acidurias
3-гидроксиглутаровая кислота~3-hydroxyglutaric acid|побочный продукт распада лизина~a by-product of lysine breakdown|Повышается при глутаровой ацидурии I типа~Raised in glutaric aciduria type I
2-гидроксиглутаровая кислота~2-hydroxyglutaric acid|производное кетоглутарата~a derivative of ketoglutarate|Повышается при 2-гидроксиглутаровых ацидуриях~Raised in the 2-hydroxyglutaric acidurias
Этилмалоновая кислота~Ethylmalonic acid|побочный продукт окисления коротких жирных кислот~a by-product of short-chain fat oxidation|Повышается при дефиците SCAD и этилмалоновой энцефалопатии~Raised in SCAD deficiency and ethylmalonic encephalopathy
Адипиновая кислота~Adipic acid|шестиуглеродный продукт окисления жиров~a six-carbon product of fat oxidation|Повышается при голодании и после желейных десертов~Raised by fasting and jelly desserts
Субериновая кислота~Suberic acid|восьмиуглеродный продукт окисления жиров~an eight-carbon product of fat oxidation|Повышается при голодании и дефиците MCAD~Raised by fasting and MCAD deficiency
Себациновая кислота~Sebacic acid|десятиуглеродный продукт окисления жиров~a ten-carbon product of fat oxidation|Повышается при дефектах окисления жиров и приёме масла MCT~Raised by fat oxidation defects and MCT oil
Оротовая кислота~Orotic acid|предшественник пиримидинов~a precursor of pyrimidines|Повышается при дефиците орнитинтранскарбамилазы~Raised in ornithine transcarbamylase deficiency
Гомогентизиновая кислота~Homogentisic acid|продукт обмена тирозина, темнеющий на воздухе~a tyrosine product that darkens in air|Повышается при алкаптонурии~Raised in alkaptonuria
Мевалоновая кислота~Mevalonic acid|раннее звено синтеза холестерина~an early step in cholesterol synthesis|Повышается при дефиците мевалонаткиназы~Raised in mevalonate kinase deficiency
N-ацетиласпарагиновая кислота~N-acetylaspartic acid|метаболит нейронов~a metabolite of neurons|Повышается при болезни Канавана~Raised in Canavan disease
Пироглутаминовая кислота~Pyroglutamic acid|продукт обмена глутатиона~a product of glutathione turnover|Повышается при дефиците глутатионсинтетазы и долгом приёме парацетамола~Raised in glutathione synthetase deficiency and long paracetamol use
Фумаровая кислота~Fumaric acid|звено цикла Кребса~a step of the Krebs cycle|Повышается при дефиците фумаразы~Raised in fumarase deficiency
Янтарная кислота~Succinic acid|звено, связывающее цикл Кребса с дыхательной цепью~the link between the Krebs cycle and the respiratory chain|Повышается при митохондриальных болезнях и росте бактерий в образце~Raised in mitochondrial disease and by bacteria in the specimen
Яблочная кислота~Malic acid|предшественник оксалоацетата в цикле Кребса~the precursor of oxaloacetate in the Krebs cycle|Повышается при нарушениях дыхательной цепи~Raised in respiratory chain disorders
2-кетоглутаровая кислота~2-ketoglutaric acid|звено, связывающее цикл Кребса с обменом аминокислот~the link between the Krebs cycle and amino acids|Повышается у младенцев и при митохондриальных болезнях~Raised in infants and in mitochondrial disease
Молочная кислота~Lactic acid|продукт бескислородного расщепления глюкозы~the product of anaerobic glucose breakdown|Повышается при гипоксии и митохондриальных болезнях~Raised in hypoxia and mitochondrial disease
Пировиноградная кислота~Pyruvic acid|конечный продукт гликолиза~the end product of glycolysis|Повышается при дефиците пируватдегидрогеназы~Raised in pyruvate dehydrogenase deficiency
Ацетоуксусная кислота~Acetoacetic acid|одно из кетоновых тел~one of the ketone bodies|Повышается при голодании и кетоацидозе~Raised in fasting and ketoacidosis
3-гидроксиизовалериановая кислота~3-hydroxyisovaleric acid|побочный продукт распада лейцина~a by-product of leucine breakdown|Повышается при дефиците биотина и биотинидазы~Raised in biotin and biotinidase deficiency
3-метилглутаконовая кислота~3-methylglutaconic acid|маркер нарушений в митохондриях~a marker of mitochondrial dysfunction|Повышается при синдроме Барта и родственных болезнях~Raised in Barth syndrome and related disorders
3-гидрокси-3-метилглутаровая кислота~3-hydroxy-3-methylglutaric acid|метаболит пути образования кетонов~a metabolite of ketone production|Повышается при дефиците ГМГ-КоА-лиазы~Raised in HMG-CoA lyase deficiency
2-кетоизокапроновая кислота~2-ketoisocaproic acid|кетокислота лейцина~the keto acid of leucine|Повышается при болезни кленового сиропа~Raised in maple syrup urine disease
2-кетоизовалериановая кислота~2-ketoisovaleric acid|кетокислота валина~the keto acid of valine|Повышается при болезни кленового сиропа~Raised in maple syrup urine disease
Фенилпировиноградная кислота~Phenylpyruvic acid|кетокислота фенилаланина~the keto acid of phenylalanine|Повышается при фенилкетонурии~Raised in phenylketonuria
4-гидроксифенилмолочная кислота~4-hydroxyphenyllactic acid|побочный продукт обмена тирозина~a by-product of tyrosine|Повышается при тирозинемиях и болезнях печени~Raised in tyrosinaemia and liver disease
Малоновая кислота~Malonic acid|метаболит синтеза жирных кислот~a metabolite of fatty acid synthesis|Повышается при дефиците малонил-КоА-декарбоксилазы~Raised in malonyl-CoA decarboxylase deficiency
Изовалерилглицин~Isovalerylglycine|форма выведения изовалериановой кислоты~the excreted form of isovaleric acid|Повышается при изовалериановой ацидемии~Raised in isovaleric acidaemia
Гексаноилглицин~Hexanoylglycine|форма выведения среднецепочечной жирной кислоты~the excreted form of a medium-chain fatty acid|Повышается при дефиците MCAD~Raised in MCAD deficiency
3-метилкротонилглицин~3-methylcrotonylglycine|продукт неполного распада лейцина~a product of incomplete leucine breakdown|Повышается при дефиците 3-метилкротонил-КоА-карбоксилазы~Raised in 3-methylcrotonyl-CoA carboxylase deficiency
Тиглилглицин~Tiglylglycine|продукт неполного распада изолейцина~a product of incomplete isoleucine breakdown|Повышается при дефиците бета-кетотиолазы~Raised in beta-ketothiolase deficiency
Ксантуреновая кислота~Xanthurenic acid|побочный продукт обмена триптофана~a by-product of tryptophan|Повышается при дефиците витамина B6~Raised in vitamin B6 deficiency
# urine:mmol/mol*|Оксалатные камни в детстве или их частые рецидивы~Oxalate stones in childhood, or frequent relapses
Гликолевая кислота~Glycolic acid|продукт обмена глиоксилата~a product of glyoxylate|Повышается при первичной гипероксалурии I типа~Raised in primary hyperoxaluria type I
Глицериновая кислота~Glyceric acid|продукт обмена серина~a product of serine metabolism|Повышается при первичной гипероксалурии II типа~Raised in primary hyperoxaluria type II
`;
