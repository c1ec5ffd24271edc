export const foodAllergens = `
name|synonyms|offers # offers|fact
# ige cap|Белки молока разных животных сходны и часто вызывают аллергию у детей~Milk proteins are alike across species and often cause allergy in children
молоко коровье~cow's milk|f2
молоко кипячёное~boiled milk|f231
молоко козье~goat's milk|f300
молоко овечье~sheep's milk|f325|cap
молоко кобылье~mare's milk|f286|cap
молочная сыворотка~whey|f236
сыр чеддер~cheddar cheese|f81
сыр с плесенью~mould cheese|f82
# ige cap|Аллергия на яйцо обычно начинается в раннем детстве и часто проходит с возрастом~Egg allergy usually starts in early childhood and is often outgrown
яичный белок~egg white|f1
яичный желток~egg yolk|f75
яйцо куриное~whole egg|f245
# ige cap|Реакции на мясо млекопитающих связаны с альбумином или углеводом альфа-гал~Reactions to mammalian meat involve albumin or the sugar alpha-gal
говядина~beef|f27
свинина~pork|f26
баранина~mutton|f88
крольчатина~rabbit meat|f213
# ige cap|Аллергия на мясо птицы редка и может сочетаться с реакцией на желток~Poultry allergy is rare and may come with a reaction to egg yolk
курятина~chicken meat|f83
мясо индейки~turkey meat|f284
мясо утки~duck meat||ige
# ige cap|Главный аллерген рыбы, парвальбумин, выдерживает нагревание и сходен у многих видов~The main fish allergen, parvalbumin, survives cooking and is alike in many species
треска~cod|f3
лосось~salmon|f41
тунец~tuna|f40
форель~trout|f204
сельдь~herring|f205
скумбрия~mackerel|f206
камбала~plaice|f254
палтус~halibut|f303
сардина~sardine
хек~hake|f307
пикша~haddock|f42
анчоус~anchovy|f313
рыба-меч~swordfish|f312
морской язык~sole|f337
угорь~eel|f264|cap
сайда~saithe||cap
тилапия~tilapia|f414|cap
сом~catfish||cap
ставрида~jack mackerel|f60|cap
# ige cap|Тропомиозин ракообразных и моллюсков сходен с белком пылевых клещей~Shellfish tropomyosin resembles a protein of dust mites
креветка~shrimp|f24
краб~crab|f23
омар~lobster|f80
рак речной~crayfish|f320
лангуст~spiny lobster|f304|cap
мидия~blue mussel|f37
устрица~oyster|f290
морской гребешок~scallop|f338
кальмар~squid|f258
осьминог~octopus|f59
морское ушко~abalone|f346|cap
# ige cap|Белки зерна перекрёстно реагируют с пыльцой злаков, часто без симптомов~Grain proteins cross-react with grass pollen, often without symptoms
пшеница~wheat|f4
рожь~rye|f5
ячмень~barley|f6
овёс~oat|f7
кукуруза~maize|f8
рис~rice|f9
пшено~millet|f55
глютен~gluten|f79
солод~malt|f90
спельта~spelt|f124|cap
# ige cap|Запасные белки семян и орехов устойчивы к нагреванию и могут вызывать тяжёлые реакции~Storage proteins of seeds and nuts resist heat and can cause severe reactions
гречка~buckwheat|f11
киноа~quinoa|f347|cap
кунжут~sesame|f10
мак~poppy seed|f224
семя льна~linseed|f333
семена тыквы~pumpkin seed|f226|cap
семена подсолнечника~sunflower seed
горчица~mustard|f89
фундук~hazelnut|f17
грецкий орех~walnut|f256
миндаль~almond|f20
кешью~cashew|f202
фисташки~pistachio|f203
пекан~pecan|f201
бразильский орех~Brazil nut|f18
кедровый орех~pine nut|f253
макадамия~macadamia|f345
кокос~coconut|f36
# ige cap|У бобовых есть сходные белки, но реакция на один вид не означает реакции на все~Legumes share similar proteins, but reacting to one does not mean reacting to all
арахис~peanut|f13
соя~soybean|f14
горох~pea|f12
фасоль белая~white bean|f15
фасоль красная~red kidney bean|f287
фасоль стручковая~green bean|f315
чечевица~lentil|f235
нут~chickpea|f309
люпин~lupin|f335|cap
пажитник~fenugreek|f305|cap
кэроб~carob|f296
гуаровая камедь~guar gum|f246|cap
гуммиарабик~gum arabic|f297|cap
# ige cap|Плоды розоцветных часто вызывают зуд во рту у людей с весенним поллинозом~Fruits of the rose family often make the mouth itch in people with spring hay fever
яблоко~apple|f49
груша~pear|f94
персик~peach|f95
абрикос~apricot|f237
слива~plum|f255
вишня~cherry|f242
клубника~strawberry|f44
малина~raspberry|f343
ежевика~blackberry|f211|cap
# ige cap|Этот плод может давать перекрёстную реакцию с латексом~This fruit can cross-react with latex
банан~banana|f92
киви~kiwi|f84
авокадо~avocado|f96
папайя~papaya|f293
манго~mango|f91
инжир~fig|f328
ананас~pineapple|f210
маракуйя~passion fruit|f294
каштан съедобный~sweet chestnut|f299
# ige cap|Цитрусовые чаще раздражают кожу, чем вызывают истинную аллергию~Citrus fruits irritate the skin more often than they cause true allergy
апельсин~orange|f33
мандарин~mandarin|f302
лимон~lemon|f208
грейпфрут~grapefruit|f209
лайм~lime|f306
# ige cap|Тыквенные могут давать перекрёстную реакцию с пыльцой амброзии~The gourd family can cross-react with ragweed pollen
дыня~melon|f87
арбуз~watermelon|f329
огурец~cucumber|f244
тыква~pumpkin|f225
кабачок~courgette||ige
# ige cap|Аллергия на этот продукт редка и обычно связана с белками, общими для многих растений~Allergy to this food is rare and usually involves proteins that many plants share
виноград~grape|f259
хурма~persimmon|f301
черника~blueberry|f288
клюква~cranberry
смородина красная~redcurrant|f322
финик~date|f289
оливки~olive|f342
свёкла~beetroot|f319
шпинат~spinach|f214
салат латук~lettuce|f215
спаржа~asparagus|f261
батат~sweet potato|f54
лук репчатый~onion|f48
чеснок~garlic|f47
личи~lychee|f348|cap
гуава~guava|f292|cap
# ige cap|Паслёновые могут давать перекрёстные реакции с пыльцой и латексом~Nightshades can cross-react with pollen and latex
томат~tomato|f25, помидор
картофель~potato|f35
баклажан~aubergine|f262
перец сладкий~sweet pepper|f218
перец чили~chilli pepper|f279
# ige cap|Крестоцветные могут давать перекрёстные реакции с горчицей и полынью~The cabbage family can cross-react with mustard and mugwort
капуста белокочанная~cabbage|f216
капуста цветная~cauliflower|f291
брокколи~broccoli|f260
капуста брюссельская~Brussels sprouts|f217
# ige cap|Зонтичные дают перекрёстные реакции с пыльцой полыни и деревьев~The carrot family cross-reacts with mugwort and tree pollen
морковь~carrot|f31
сельдерей~celery|f85
петрушка~parsley|f86
укроп~dill|f277
фенхель~fennel
кориандр~coriander|f317
тмин~caraway|f265
анис~anise|f271
# ige cap|Пряные травы семейства яснотковых перекрёстно реагируют между собой~Herbs of the mint family cross-react with one another
базилик~basil|f269
мята~mint|f332
тимьян~thyme|f273
орегано~oregano|f283
майоран~marjoram|f274|cap
шалфей~sage|f344
# ige cap|Пряности бывают скрытым аллергеном соусов, выпечки и готовых блюд~Spices can be a hidden allergen in sauces, baked goods and ready meals
перец чёрный~black pepper|f280
ваниль~vanilla|f234
корица~cinnamon||ige
имбирь~ginger|f270
лавровый лист~bay leaf|f278
карри~curry|f281
мускатный орех~nutmeg||ige
гвоздика~clove|f268
кардамон~cardamom|f267|cap
# ige cap|Истинная аллергия на этот продукт редка: причиной бывают добавки, например молоко~True allergy to this product is rare: the cause may be something added, such as milk
какао~cocoa|f93
шоколад~chocolate|f105|ige
кофе~coffee|f221
чай~tea|f222
# ige cap|Белки грибов и дрожжей могут перекрёстно реагировать с плесенью~Mushroom and yeast proteins can cross-react with moulds
шампиньоны~button mushroom|f212
дрожжи пекарские~baker's yeast|f45
дрожжи пивные~brewer's yeast||ige
# ige cap|Реакцию вызывают примеси пыльцы и белки пчёл~Reactions come from traces of pollen and from bee proteins
мёд~honey|f247
# cap|Этот краситель получают из насекомых, кошенили~This dye is made from cochineal insects
кармин~carmine|f340, E120
# cap|Белки этой рыбы могут перекрёстно реагировать с белками других видов~Proteins of this fish can cross-react with those of other species
судак~walleye
луциан красный~red snapper
групер~grouper
сиг~whitefish
# cap|Аллергию на моллюсков часто вызывает тропомиозин, устойчивый к нагреванию~Mollusc allergy is often caused by heat-stable tropomyosin
улитка виноградная~snail|f314
моллюск венерка~clam|f207
# cap|Аллергия на этот растительный продукт встречается редко~Allergy to this plant food is rare
шиповник~rose hip|f330
джекфрут~jackfruit|f318
унаби~jujube|f336
побеги бамбука~bamboo shoot|f51
семена рапса~rapeseed|f316
фасоль лимская~lima bean|f182
эстрагон~tarragon|f272
любисток~lovage|f275
семена фенхеля~fennel seed|f219
перец зелёный горошком~green peppercorn|f263
чумиза~foxtail millet|f56
`;
