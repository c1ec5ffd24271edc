export const stoolChemistry = `
name|offers|roubles|fact|causes|synonyms # when
# Длительная диарея, вздутие или потеря веса~Lasting diarrhoea, bloating or weight loss
Копрограмма~Stool microscopy for digestion|stool|620|оценка переваривания пищи под микроскопом~a microscopic look at how food is digested|Меняется при нехватке ферментов, воспалении и смене рациона~Altered by enzyme deficiency, inflammation and diet|общий анализ кала
Углеводы~Reducing sugars|stool:%|790|сахара, не усвоенные в тонкой кишке~sugars not absorbed in the small bowel|Повышаются при лактазной недостаточности~Raised in lactase deficiency
Альфа-1-антитрипсин~Alpha-1 antitrypsin|stool:mg/g|1900|белок крови, который не переваривается в кишечнике~a blood protein that resists digestion|Повышается при потере белка через кишечник~Raised when protein is lost through the gut
Лактоферрин~Lactoferrin|stool:µg/g|1900|белок нейтрофилов~a protein of neutrophils|Повышается при воспалении кишечника~Raised in bowel inflammation
Эозинофильный нейротоксин~Eosinophil-derived neurotoxin|stool:ng/g|2900|белок гранул эозинофилов~a protein of eosinophil granules|Повышается при эозинофильном воспалении и паразитозах~Raised in eosinophilic inflammation and parasite infection|EDN
Химотрипсин~Chymotrypsin|stool:U/g|1500|пищеварительный фермент поджелудочной железы~a digestive enzyme of the pancreas|Снижается при недостаточности железы~Low in pancreatic insufficiency
Стеатокрит~Steatocrit|stool:%|1300|доля жира в образце~the share of fat in the specimen|Повышается при нарушении переваривания и всасывания жиров~Raised when fat is poorly digested or absorbed
Жёлчные кислоты~Bile acids|stool:µmol/g|2900|компоненты жёлчи, которые обычно всасываются обратно~bile components that are normally reabsorbed|Повышаются при болезнях и после резекции подвздошной кишки~Raised in ileal disease and after ileal resection
Кислотность (pH)~Acidity (pH)|stool|350|показатель брожения в кишечнике~a measure of fermentation in the gut|Значение pH снижается при плохом усвоении углеводов~The pH falls when carbohydrates are poorly absorbed
Короткоцепочечные жирные кислоты~Short-chain fatty acids|stool:mg/g|2200|продукты переработки клетчатки бактериями~products of bacterial fibre fermentation|Зависят от рациона и приёма антибиотиков~They depend on diet and antibiotics
# Поиск скрытой кровопотери~Looking for hidden blood loss
Трансферрин~Transferrin|stool:ng/mL|1100|белок крови, более стойкий в кишечнике, чем гемоглобин~a blood protein that outlasts haemoglobin in the gut|Появляется при кровотечении в желудке или кишечнике~Appears with bleeding in the stomach or bowel
`;
