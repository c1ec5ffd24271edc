export const psychoactiveSubstances = `
name|fact|offers|synonyms # offers
# urine blood hair
Каннабиноиды~Cannabinoids|действующие вещества конопли~the active substances of cannabis||марихуана, ТГК, THC
Синтетические каннабиноиды~Synthetic cannabinoids|компоненты курительных смесей~components of herbal smoking blends||спайс
Амфетамин~Amphetamine|синтетический стимулятор~a synthetic stimulant
Метамфетамин~Methamphetamine|стимулятор, который частично превращается в амфетамин~a stimulant that partly turns into amphetamine
МДМА~MDMA|стимулятор, известный как экстази~the stimulant known as ecstasy
Мефедрон~Mephedrone|стимулятор из группы катинонов~a stimulant of the cathinone group
Альфа-ПВП~Alpha-PVP|синтетический катинон~a synthetic cathinone
МДПВ~MDPV|синтетический катинон, производное пировалерона~a synthetic cathinone derived from pyrovalerone
Кокаин и бензоилэкгонин~Cocaine and benzoylecgonine|стимулятор и его главный метаболит~a stimulant and its main metabolite
Морфин~Morphine|опиат, который образуется также из кодеина и героина и есть в пищевом маке~an opiate that also comes from codeine, heroin and poppy seeds||опиаты
Кодеин~Codeine|опиат в составе некоторых средств от кашля и боли~an opiate in some cough and pain medicines
6-моноацетилморфин~6-monoacetylmorphine|метаболит, характерный для героина~a metabolite specific to heroin
Метадон~Methadone|синтетический опиоид длительного действия~a long-acting synthetic opioid
Фентанил~Fentanyl|сильный опиоид, применяемый и при наркозе~a potent opioid also used in anaesthesia
Трамадол~Tramadol|опиоидное обезболивающее~an opioid painkiller
Бупренорфин~Buprenorphine|частичный агонист опиоидных рецепторов~a partial opioid agonist
Оксикодон~Oxycodone|полусинтетический опиоид~a semi-synthetic opioid
Бензодиазепины~Benzodiazepines|успокоительные и снотворные средства~sedatives and sleeping medicines||феназепам, диазепам
Барбитураты~Barbiturates|седативные вещества, одно из которых входит в корвалол~sedatives, one of which is in Corvalol drops
Золпидем и зопиклон~Zolpidem and zopiclone|снотворные короткого действия~short-acting sleeping medicines
Кетамин~Ketamine|средство для наркоза с диссоциативным действием~a dissociative anaesthetic
Фенциклидин~Phencyclidine|диссоциативный галлюциноген~a dissociative hallucinogen||PCP
ЛСД~LSD|галлюциноген, который быстро выводится~a hallucinogen that clears quickly|urine
Прегабалин~Pregabalin|рецептурное средство от нейропатической боли~a prescription medicine for nerve pain|urine hair
Тропикамид~Tropicamide|действующее вещество капель, расширяющих зрачок~the active substance of pupil-widening drops|urine
Котинин~Cotinine|главный метаболит никотина~the main metabolite of nicotine|urine serum saliva|никотин, курение
Этанол~Ethanol|алкоголь, который определяется лишь несколько часов после приёма~alcohol, detectable for only some hours after drinking|urine blood|алкоголь, alcohol
Этилглюкуронид~Ethyl glucuronide|метаболит алкоголя, который сохраняется дольше него~an alcohol metabolite that outlasts alcohol itself|urine hair|EtG
Фосфатидилэтанол~Phosphatidylethanol|маркер употребления алкоголя за последние недели~a marker of drinking in recent weeks|blood|PEth
`;
