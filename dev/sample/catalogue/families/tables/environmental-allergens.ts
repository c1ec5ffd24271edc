export const environmentalAllergens = `
name|synonyms|offers # offers|fact|when
# ige cap|Пыльца берёзовых и буковых появляется весной, и её главные аллергены сходны~The birch and beech families shed pollen in spring, with similar main allergens|Насморк, зуд глаз или кашель весной~A runny nose, itchy eyes or cough in spring
берёза~birch|t3
ольха серая~grey alder|t2
лещина~hazel|t4, орешник
дуб~oak|t7
бук~beech|t5
граб~hornbeam|t209
# ige cap|Источник аллергена — пыльца этого дерева или кустарника~The allergen comes from the pollen of this tree or shrub|Насморк, зуд глаз или кашель в сезон пыления деревьев~A runny nose, itchy eyes or cough in the tree pollen season
клён ясенелистный~box elder|t1
вяз~elm|t8
олива европейская~olive tree|t9
пыльца грецкого ореха~walnut pollen|t10
платан~plane tree|t11
ива~willow|t12
тополь~poplar|t14
ясень~ash
сосна~pine|t16
эвкалипт~eucalyptus|t18
акация~acacia|t19
кипарис~cypress|t23
липа~linden|t208
можжевельник~mountain juniper|t6
криптомерия японская~Japanese cedar|t17
шелковица~mulberry|t70
ель~spruce|t201|cap
каштан конский~horse chestnut|t203|cap
бирючина~privet|t210
бузина~elder|t205|cap
# ige cap|Пыльца злаковых трав содержит сходные аллергены, поэтому реакция обычно есть на несколько видов~Grass pollens share similar allergens, so several species usually react together|Насморк, зуд глаз или астма в пору цветения злаков~A runny nose, itchy eyes or asthma when grasses flower
тимофеевка луговая~timothy grass|g6
ежа сборная~cocksfoot|g3
овсяница луговая~meadow fescue|g4
райграс~ryegrass|g5
мятлик луговой~meadow grass|g8
колосок душистый~sweet vernal grass|g1
свинорой~Bermuda grass|g2
тростник~common reed|g7
полевица~bentgrass|g9
сорго алеппское~Johnson grass|g10
костёр~brome grass|g11
пыльца ржи~rye pollen|g12
бухарник шерстистый~velvet grass|g13
пыльца овса~oat pollen|g14
пыльца пшеницы~wheat pollen|g15
лисохвост луговой~meadow foxtail|g16
канареечник~canary grass|g71
пыльца кукурузы~maize pollen|g202
# ige cap|Пыльца разных сложноцветных даёт перекрёстные реакции~Pollens of the daisy family cross-react with one another|Насморк, зуд глаз или астма в пору цветения сорных трав~A runny nose, itchy eyes or asthma when weeds flower
полынь обыкновенная~mugwort|w6
полынь горькая~wormwood|w5
амброзия полыннолистная~common ragweed|w1
амброзия голометельчатая~western ragweed|w2
амброзия трёхраздельная~giant ragweed|w3
нивяник~ox-eye daisy|w7
одуванчик~dandelion|w8
золотарник~goldenrod|w12
дурнишник~cocklebur|w13
ромашка~chamomile|w206
пыльца подсолнечника~sunflower pollen|w204
# ige cap|Источник аллергена — пыльца этого травянистого растения~The allergen comes from the pollen of this plant|Насморк, зуд глаз или астма в тёплое время года~A runny nose, itchy eyes or asthma in the warm months
подорожник~plantain|w9
марь белая~goosefoot|w10
солянка~saltwort|w11
щирица~pigweed|w14
лебеда~saltbush|w15
кохия~kochia|w17
щавель малый~sheep sorrel|w18
крапива~nettle|w20
постенница~wall pellitory
рапс~oilseed rape|w203
# ige cap|Аллергены животных долго держатся в пыли и переносятся на одежде~Animal allergens linger in dust and travel on clothes|Насморк, зуд или одышка при контакте с животным~A runny nose, itching or wheezing near the animal
перхоть кошки~cat dander|e1, аллергия на кошку
перхоть собаки~dog dander|e5, аллергия на собаку
эпителий собаки~dog epithelium|e2|ige
перхоть лошади~horse dander|e3
перхоть коровы~cow dander|e4
эпителий морской свинки~guinea pig epithelium|e6
эпителий кролика~rabbit epithelium|e82
эпителий хомяка~hamster epithelium|e84
эпителий мыши~mouse epithelium|e71
эпителий крысы~rat epithelium|e73
эпителий козы~goat epithelium|e80
эпителий овцы~sheep epithelium|e81
эпителий свиньи~pig epithelium|e83
эпителий шиншиллы~chinchilla epithelium|e208|cap
эпителий хорька~ferret epithelium|e217|cap
эпителий песчанки~gerbil epithelium|e209|cap
# ige cap|Белки птиц попадают в воздух с частицами перьев и помёта~Bird proteins reach the air on particles of feathers and droppings|Насморк, кашель или одышка при контакте с птицами или пером~A runny nose, cough or wheezing near birds or feathers
перо курицы~chicken feathers|e85
перо гуся~goose feathers|e70
перо утки~duck feathers|e86
перо индейки~turkey feathers|e89
перо волнистого попугая~budgerigar feathers|e78|ige cap igg
помёт волнистого попугая~budgerigar droppings|e77|cap
перо канарейки~canary feathers|e201
перо попугая~parrot feathers||ige cap igg
помёт голубя~pigeon droppings|e7|ige igg
перо голубя~pigeon feathers|e215|cap
# ige cap|Главные аллергены домашней пыли выделяют клещи, живущие в матрасах и коврах~The main allergens of house dust come from mites in mattresses and carpets|Круглогодичный насморк или астма, хуже ночью и при уборке~Year-round rhinitis or asthma, worse at night and when cleaning
клещ Dermatophagoides pteronyssinus~Dermatophagoides pteronyssinus|d1, пылевой клещ, dust mite
клещ Dermatophagoides farinae~Dermatophagoides farinae|d2, пылевой клещ, dust mite
клещ Dermatophagoides microceras~Dermatophagoides microceras|d3
клещ Euroglyphus maynei~Euroglyphus maynei|d74
клещ Blomia tropicalis~Blomia tropicalis|d201
домашняя пыль~house dust
# ige cap|Амбарные клещи живут в зерне, муке, сене и сырых помещениях~Storage mites live in grain, flour, hay and damp rooms|Насморк или астма при работе с зерном, мукой или сеном~Rhinitis or asthma when handling grain, flour or hay
клещ Acarus siro~Acarus siro|d70
клещ Lepidoglyphus destructor~Lepidoglyphus destructor|d71
клещ Tyrophagus putrescentiae~Tyrophagus putrescentiae|d72
клещ Glycyphagus domesticus~Glycyphagus domesticus|d73
# ige cap|Споры этого плесневого гриба попадают в воздух с растений, почвы или сырых материалов~Spores of this mould reach the air from plants, soil or damp materials|Насморк или астма в сырых помещениях и рядом с прелой листвой~Rhinitis or asthma in damp rooms and near rotting leaves
Penicillium chrysogenum|m1, плесень|ige cap igg
Cladosporium herbarum|m2, плесень|ige cap igg
Aspergillus fumigatus|m3, плесень
Mucor racemosus|m4|ige cap igg
Alternaria alternata|m6, альтернария, плесень|ige cap igg
Botrytis cinerea|m7
Helminthosporium halodes|m8
Fusarium proliferatum|m9
Stemphylium herbarum|m10
Rhizopus nigricans|m11
Aureobasidium pullulans|m12|ige cap igg
Phoma betae|m13
Epicoccum purpurascens|m14
Trichoderma viride|m15
Curvularia lunata|m16
Aspergillus niger|m207
Aspergillus flavus
Aspergillus terreus
Chaetomium globosum|m208
# ige cap|Этот микроорганизм живёт на коже или слизистых и может поддерживать аллергическое воспаление~This microbe lives on skin or mucous membranes and can sustain allergic inflammation|Упорный атопический дерматит, ринит или астма~Persistent atopic dermatitis, rhinitis or asthma
Candida albicans|m5
Malassezia|m227|cap
Trichophyton rubrum|m205
# ige cap|Яды перепончатокрылых способны вызывать анафилаксию~Venoms of stinging insects can cause anaphylaxis|Общая реакция на ужаление, выбор иммунотерапии~A whole-body reaction to a sting; choosing immunotherapy
яд пчелы~honey bee venom|i1
яд осы обыкновенной~common wasp venom|i3
яд осы бумажной~paper wasp venom|i4
яд шершня~European hornet venom|i75
яд шмеля~bumblebee venom|i205|cap
муравей огненный~fire ant|i70
# ige cap|Реакцию вызывают белки слюны насекомого~The reaction is to proteins in the insect's saliva|Большой отёк или волдыри после укуса~Large swelling or blisters after a bite
комар~mosquito|i71
слепень~horsefly|i204
# ige cap|Частицы тел членистоногих попадают в пыль и вдыхаются~Particles of arthropod bodies get into dust and are inhaled|Насморк или астма при контакте с насекомыми или кормом для рыб~Rhinitis or asthma near insects or fish food
таракан рыжий~German cockroach|i6
таракан американский~American cockroach|i206
моль~moth|i8
мотыль~bloodworm|i73
дафния~daphnia||ige
# ige cap|Тест выявляет только немедленный тип лекарственной аллергии, и отрицательный ответ не доказывает безопасность препарата~It finds only immediate drug allergy, and a negative result does not prove the medicine safe|Крапивница, отёк или анафилаксия вскоре после применения препарата~Hives, swelling or anaphylaxis soon after the medicine
пенициллин G~penicillin G|c1
пенициллин V~penicillin V|c2
ампициллин~ampicillin
амоксициллин~amoxicillin
цефаклор~cefaclor|c7|cap
хлоргексидин~chlorhexidine|c8|cap
суксаметоний~suxamethonium|c202|cap
желатин~gelatin|c74
препарат человеческого инсулина~human insulin medicine|c73
# ige cap|С этим аллергеном чаще всего сталкиваются на работе~This allergen is most often met at work|Насморк, астма или крапивница, которые слабеют в выходные и в отпуске~Rhinitis, asthma or hives that ease at weekends and on holiday
латекс~latex|k82
формальдегид~formaldehyde|k80
этиленоксид~ethylene oxide|k78|cap
изоцианат TDI~isocyanate TDI|k75
изоцианат MDI~isocyanate MDI|k76
изоцианат HDI~isocyanate HDI|k77
фталевый ангидрид~phthalic anhydride|k79|cap
хлорамин Т~chloramine T|k85|cap
шёлк~silk|k74|ige
хлопок~cotton||ige
фикус~weeping fig|k81
# cap|Источник аллергена — пыльца этого дерева~The allergen comes from the pollen of this tree|Сезонный насморк или астма там, где растёт это дерево~Seasonal rhinitis or asthma where this tree grows
пыльца каштана посевного~sweet chestnut pollen|t206
пыльца пекана~pecan pollen|t22
пальма финиковая~date palm|t214
пихта Дугласа~Douglas fir|t207
ликвидамбар~sweet gum|t211
мескитовое дерево~mesquite|t20
мелалеука~melaleuca|t21
казуарина~Australian pine|t73
можжевельник виргинский~red cedar|t57
# cap|Этот аллерген грызунов попадает в воздух с высохшей подстилки~This rodent allergen reaches the air from dry bedding|Насморк или астма при уходе за грызунами~Rhinitis or asthma when looking after rodents
белки мочи мыши~mouse urine proteins|e72
белки мочи крысы~rat urine proteins|e74
# cap|Этот токсин золотистого стафилококка может поддерживать аллергическое воспаление~This Staphylococcus aureus toxin can sustain allergic inflammation|Тяжёлый атопический дерматит, полипы носа, тяжёлая астма~Severe atopic dermatitis, nasal polyps or severe asthma
стафилококковый энтеротоксин A~staphylococcal enterotoxin A|m80
стафилококковый энтеротоксин B~staphylococcal enterotoxin B|m81
стафилококковый энтеротоксин C~staphylococcal enterotoxin C|m223
стафилококковый токсин TSST~staphylococcal toxin TSST|m226
# ige cap|Белки этого гельминта могут перекрёстно реагировать с клещами и ракообразными~Proteins of this worm can cross-react with mites and shellfish|Крапивница или эозинофилия неясной причины~Unexplained hives or eosinophilia
аскарида~Ascaris|p1
анизакида~Anisakis|p4
# cap|Вдыхание этого вещества на производстве может вызывать сенсибилизацию~Inhaling this substance at work can cause sensitisation|Насморк или астма, связанные с работой~Work-related rhinitis or asthma
грибная альфа-амилаза~fungal alpha-amylase|k87
зелёные кофейные зёрна~green coffee bean|k70
клещевина~castor bean|k71
псиллиум~ispaghula|k72
тримеллитовый ангидрид~trimellitic anhydride|k86
амбарный долгоносик~grain weevil|i202
мельничная огнёвка~Mediterranean flour moth|i203
# cap|Тест выявляет IgE к аммониевым группам, которые есть и у миорелаксантов~It finds IgE to ammonium groups that muscle relaxants also carry|Анафилаксия во время наркоза~Anaphylaxis under anaesthesia
морфин~morphine|c260
фолкодин~pholcodine|c261
`;
