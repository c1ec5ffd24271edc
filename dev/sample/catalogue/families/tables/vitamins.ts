export const vitamins = `
name|offers|fact|causes|synonyms # when
# Ограниченный рацион, нарушение всасывания или контроль приёма добавок~A restricted diet, malabsorption or monitoring supplements
Витамин B1 (тиаминпирофосфат)~Vitamin B1 (thiamine pyrophosphate)|blood:nmol/L|кофермент обмена углеводов~a coenzyme of carbohydrate metabolism|Снижается при злоупотреблении алкоголем и после операций на желудке~Low with heavy drinking and after stomach surgery|тиамин
Витамин B2 (рибофлавин)~Vitamin B2 (riboflavin)|plasma:nmol/L|основа коферментов клеточного дыхания~the basis of coenzymes of cell respiration|Снижается при рационе без молока и мяса~Low on a diet without dairy and meat
Витамин B3 (никотинамид)~Vitamin B3 (nicotinamide)|plasma:ng/mL|предшественник кофермента НАД~the precursor of the coenzyme NAD|Снижается при пеллагре и приёме изониазида~Low in pellagra and on isoniazid|ниацин, витамин PP
Витамин B5 (пантотеновая кислота)~Vitamin B5 (pantothenic acid)|plasma:nmol/L|часть кофермента A~part of coenzyme A|Снижается при тяжёлом недоедании~Low in severe undernutrition
Витамин B6 (пиридоксальфосфат)~Vitamin B6 (pyridoxal phosphate)|plasma:nmol/L blood:nmol/L|кофермент обмена аминокислот~a coenzyme of amino acid metabolism|Снижается при воспалении и приёме изониазида, повышается от добавок~Low in inflammation and on isoniazid; raised by supplements|пиридоксин
Витамин B7 (биотин)~Vitamin B7 (biotin)|serum:ng/mL|кофермент карбоксилаз~the coenzyme of carboxylases|Снижается при избытке сырого яичного белка, повышается от добавок~Lowered by much raw egg white; raised by supplements|витамин H
Витамин C (аскорбиновая кислота)~Vitamin C (ascorbic acid)|plasma:µg/mL|витамин, нужный для синтеза коллагена~a vitamin needed to make collagen|Снижается при курении и нехватке овощей и фруктов~Low in smokers and with little fruit and vegetables
Витамин K1 (филлохинон)~Vitamin K1 (phylloquinone)|serum:ng/mL|витамин, нужный для факторов свёртывания~a vitamin that clotting factors need|Снижается при нарушении всасывания жиров~Low in fat malabsorption
Кальцитриол (1,25-дигидроксивитамин D)~Calcitriol (1,25-dihydroxyvitamin D)|serum:pg/mL|активная форма витамина D, не отражающая его запас~the active form of vitamin D, which does not show its stores|Снижается при болезнях почек, повышается при саркоидозе~Low in kidney disease; raised in sarcoidosis
Голотранскобаламин~Holotranscobalamin|serum:pmol/L|доступная клеткам часть витамина B12~the part of vitamin B12 that cells can use|Снижается при веганском рационе и атрофическом гастрите~Low on a vegan diet and in atrophic gastritis|активный B12
Метилмалоновая кислота~Methylmalonic acid|serum:nmol/L|показатель нехватки витамина B12 в тканях~a marker of vitamin B12 shortage in tissues|Повышается при дефиците B12 и болезнях почек~Raised in B12 deficiency and kidney disease
Фолаты в эритроцитах~Red cell folate|blood:nmol/L|запас фолатов за последние месяцы~folate stores over recent months|Снижаются при нехватке зелени в рационе и целиакии~Low with few greens in the diet and in coeliac disease
Бета-каротин~Beta-carotene|serum:ng/mL|растительный предшественник витамина A~the plant precursor of vitamin A|Повышается от моркови и тыквы, снижается при нарушении всасывания~Raised by carrots and pumpkin; low in malabsorption
Ликопин~Lycopene|serum:ng/mL|красный каротиноид~a red carotenoid|Зависит от потребления томатов~Depends on tomato intake
Коэнзим Q10~Coenzyme Q10|plasma:µg/L|переносчик электронов в митохондриях~an electron carrier of mitochondria|Снижается при приёме статинов~Lowered by statins|убихинон
Ретинолсвязывающий белок~Retinol-binding protein|serum:mg/L|переносчик витамина A~the carrier of vitamin A|Снижается при недоедании, повышается при болезнях почек~Low in undernutrition; raised in kidney disease
`;
