export const allergenComponents = `
name|source # fact
# Это главный аллерген пыльцы, признак первичной сенсибилизации к ней или к родственным растениям~It is a major pollen allergen that marks primary sensitisation to this plant or its relatives
Bet v 1|берёза~birch
Phl p 1|тимофеевка~timothy
Phl p 5b|тимофеевка~timothy
Phl p 2|тимофеевка~timothy
Phl p 6|тимофеевка~timothy
Cyn d 1|свинорой~Bermuda grass
Art v 1|полынь~mugwort
Amb a 1|амброзия~ragweed
Ole e 1|олива~olive
Par j 2|постенница~pellitory
Pla l 1|подорожник~plantain
Cup a 1|кипарис~cypress
Pla a 1|платан~plane tree
Sal k 1|солянка~saltwort
# Это профилин, общий для пыльцы и растительной пищи белок~It is a profilin, a protein shared by pollens and plant foods
Bet v 2|берёза~birch
Phl p 12|тимофеевка~timothy
Pru p 4|персик~peach
Hev b 8|латекс~latex
# Это полкальцин, причина перекрёстных реакций между видами пыльцы~It is a polcalcin, a cause of cross-reactions between pollens
Bet v 4|берёза~birch
Phl p 7|тимофеевка~timothy
# Это белок PR-10, сходный с Bet v 1 и чувствительный к нагреванию~It is a heat-sensitive PR-10 protein that resembles Bet v 1
Mal d 1|яблоко~apple
Pru p 1|персик~peach
Cor a 1|фундук~hazelnut
Ara h 8|арахис~peanut
Gly m 4|соя~soy
Api g 1|сельдерей~celery
# Это белок-переносчик липидов, устойчивый к нагреванию и перевариванию~It is a lipid transfer protein that resists heat and digestion
Pru p 3|персик~peach
Mal d 3|яблоко~apple
Cor a 8|фундук~hazelnut
Ara h 9|арахис~peanut
Jug r 3|грецкий орех~walnut
Tri a 14|пшеница~wheat
Art v 3|полынь~mugwort
# Это стойкий запасной белок, связанный с риском системных реакций~It is a stable storage protein linked to a risk of systemic reactions
Ara h 1|арахис~peanut
Ara h 2|арахис~peanut
Ara h 3|арахис~peanut
Ara h 6|арахис~peanut
Cor a 9|фундук~hazelnut
Cor a 14|фундук~hazelnut
Jug r 1|грецкий орех~walnut
Ana o 3|кешью~cashew
Ber e 1|бразильский орех~Brazil nut
Ses i 1|кунжут~sesame
Gly m 5|соя~soy
Gly m 6|соя~soy
Tri a 19|пшеница~wheat
# Этот белок выдерживает нагревание, поэтому реакция возможна и на готовые блюда~This protein survives heat, so cooked food can also cause a reaction
Bos d 8 (казеин)~Bos d 8 (casein)|молоко~milk
Gal d 1 (овомукоид)~Gal d 1 (ovomucoid)|яйцо~egg
Gad c 1|треска~cod
Cyp c 1|карп~carp
Pen a 1|креветка~shrimp
# Этот белок теряет часть аллергенности при долгом нагревании~This protein becomes less allergenic when well heated
Bos d 4 (альфа-лактальбумин)~Bos d 4 (alpha-lactalbumin)|молоко~milk
Bos d 5 (бета-лактоглобулин)~Bos d 5 (beta-lactoglobulin)|молоко~milk
Gal d 2 (овальбумин)~Gal d 2 (ovalbumin)|яйцо~egg
Gal d 3|яйцо~egg
Gal d 4|яйцо~egg
# Это сывороточный альбумин, сходный у разных млекопитающих~It is a serum albumin, alike in different mammals
Fel d 2|кошка~cat
Can f 3|собака~dog
Bos d 6|корова~cow
Sus s 1|свинья~pig
# Это липокалин из слюны и перхоти животного~It is a lipocalin from the animal's saliva and dander
Fel d 4|кошка~cat
Fel d 7|кошка~cat
Can f 1|собака~dog
Can f 2|собака~dog
Can f 4|собака~dog
Can f 6|собака~dog
Equ c 1|лошадь~horse
# Это один из главных аллергенов источника, его учитывают при выборе иммунотерапии~It is a major allergen of its source and informs the choice of immunotherapy
Fel d 1|кошка~cat
Can f 5|собака~dog
Der p 1|пылевой клещ~dust mite
Der p 2|пылевой клещ~dust mite
Der p 23|пылевой клещ~dust mite
Alt a 1|альтернария~Alternaria
Api m 1|яд пчелы~bee venom
Api m 3|яд пчелы~bee venom
Api m 10|яд пчелы~bee venom
Ves v 1|яд осы~wasp venom
Ves v 5|яд осы~wasp venom
Pol d 5|яд бумажной осы~paper wasp venom
# Его определяют при подозрении на аллергический бронхолёгочный аспергиллёз~It is measured when allergic bronchopulmonary aspergillosis is suspected
Asp f 1|аспергилл~Aspergillus
Asp f 2|аспергилл~Aspergillus
Asp f 4|аспергилл~Aspergillus
Asp f 6|аспергилл~Aspergillus
# Это признак истинной сенсибилизации к натуральному каучуку~It marks true sensitisation to natural rubber
Hev b 1|латекс~latex
Hev b 3|латекс~latex
Hev b 5|латекс~latex
Hev b 6.02|латекс~latex
# Это тропомиозин, сходный у клещей, насекомых и ракообразных~It is a tropomyosin, alike in mites, insects and shellfish
Der p 10|пылевой клещ~dust mite
# Этот фермент сходен в ядах пчёл и ос~This enzyme is alike in bee and wasp venoms
Api m 2|яд пчелы~bee venom
Api m 5|яд пчелы~bee venom
# Этот стойкий белок связан с тяжёлыми реакциями на фрукты и с пыльцой кипариса~This stable protein is linked to severe fruit reactions and to cypress pollen
Pru p 7|персик~peach
# Антитела к этому углеводу появляются после укусов клещей и вызывают отсроченные реакции~Antibodies to this sugar follow tick bites and cause delayed reactions
альфа-гал~alpha-gal|красное мясо~red meat
`;
