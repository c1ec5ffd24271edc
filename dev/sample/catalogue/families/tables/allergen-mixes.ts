export const allergenMixes = `
name|synonyms # when
# Первый этап поиска причины реакций на еду~A first step in finding the cause of reactions to food
яичный белок, молоко, треска, пшеница, арахис, соя~egg white, milk, cod, wheat, peanut, soy|fx5
арахис, фундук, бразильский орех, миндаль, кокос~peanut, hazelnut, Brazil nut, almond, coconut|fx1
треска, креветка, мидия, тунец, лосось~cod, shrimp, mussel, tuna, salmon|fx2
пшеница, овёс, кукуруза, кунжут, гречка~wheat, oat, maize, sesame, buckwheat|fx3
апельсин, яблоко, банан, персик~orange, apple, banana, peach|fx15
свинина, говядина, курятина~pork, beef, chicken|fx73
горох, фасоль, морковь, картофель~pea, bean, carrot, potato|fx13
киви, дыня, банан, персик, ананас~kiwi, melon, banana, peach, pineapple|fx21
# Первый этап поиска причины сезонного насморка~A first step in finding the cause of seasonal rhinitis
ежа, овсяница, райграс, тимофеевка, мятлик~cocksfoot, fescue, ryegrass, timothy, meadow grass|gx1, поллиноз
ольха, берёза, лещина, дуб, ива~alder, birch, hazel, oak, willow|tx9, поллиноз
амброзия, полынь, подорожник, марь, солянка~ragweed, mugwort, plantain, goosefoot, saltwort|wx1, поллиноз
# Первый этап поиска причины круглогодичного насморка или астмы~A first step in finding the cause of year-round rhinitis or asthma
кошка, лошадь, корова, собака~cat, horse, cow, dog|ex1
морская свинка, кролик, хомяк, крыса, мышь~guinea pig, rabbit, hamster, rat, mouse|ex70
перья гуся, курицы, утки, индейки~goose, chicken, duck and turkey feathers|ex71
домашняя пыль, пылевые клещи, таракан~house dust, dust mites, cockroach|hx2
Penicillium, Cladosporium, Aspergillus, Alternaria|mx1, плесень
`;
