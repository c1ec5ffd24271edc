export const medicines = `
name|offers|synonyms # offers|roubles|fact
# serum:µg/mL|2900|противоэпилептическое средство, избыток которого вызывает сонливость и шаткость~an antiseizure medicine that in excess causes drowsiness and unsteadiness
Вальпроевая кислота~Valproic acid||депакин
Вальпроевая кислота (свободная фракция)~Free valproic acid
Карбамазепин~Carbamazepine||финлепсин
Окскарбазепин~Oxcarbazepine
Эсликарбазепин~Eslicarbazepine
Ламотриджин~Lamotrigine||ламиктал
Леветирацетам~Levetiracetam||кеппра
Бриварацетам~Brivaracetam
Топирамат~Topiramate
Фенитоин~Phenytoin||дифенин
Фенитоин (свободная фракция)~Free phenytoin
Фенобарбитал~Phenobarbital
Примидон~Primidone
Этосуксимид~Ethosuximide
Лакосамид~Lacosamide
Зонисамид~Zonisamide
Перампанел~Perampanel|serum:ng/mL
Руфинамид~Rufinamide
Габапентин~Gabapentin
Прегабалин~Pregabalin
Клоназепам~Clonazepam|serum:ng/mL
Клобазам~Clobazam|serum:ng/mL
# blood:ng/mL|1900|иммунодепрессант, при нехватке которого возможно отторжение трансплантата, а при избытке — токсическое действие~an immunosuppressant: too little risks transplant rejection, and too much is toxic
Такролимус~Tacrolimus||програф
Циклоспорин~Ciclosporin
Сиролимус~Sirolimus
Эверолимус~Everolimus
Микофеноловая кислота~Mycophenolic acid|plasma:µg/mL
# serum:µg/mL|2700|антибиотик, который выводится почками и в избытке может их повреждать~an antibiotic that the kidneys clear and that in excess can harm them
Ванкомицин~Vancomycin
Гентамицин~Gentamicin
Амикацин~Amikacin
Тобрамицин~Tobramycin
Тейкопланин~Teicoplanin
# plasma:µg/mL|3400|антибиотик, концентрация которого у тяжелобольных трудно предсказуема~an antibiotic whose level is hard to predict in the critically ill
Линезолид~Linezolid
Меропенем~Meropenem
Пиперациллин~Piperacillin
Цефепим~Cefepime
# serum:µg/mL|3600|противогрибковое средство, на уровень которого влияют многие другие лекарства~an antifungal whose level is changed by many other medicines
Вориконазол~Voriconazole
Позаконазол~Posaconazole
Итраконазол~Itraconazole
Изавуконазол~Isavuconazole
# serum:ng/mL|3200|антидепрессант, скорость обмена которого у разных людей заметно различается~an antidepressant that people break down at very different rates
Амитриптилин~Amitriptyline
Нортриптилин~Nortriptyline
Имипрамин~Imipramine
Кломипрамин~Clomipramine
Сертралин~Sertraline
Флуоксетин~Fluoxetine
Пароксетин~Paroxetine
Циталопрам~Citalopram
Эсциталопрам~Escitalopram
Флувоксамин~Fluvoxamine
Венлафаксин~Venlafaxine
Дулоксетин~Duloxetine
Миртазапин~Mirtazapine
Тразодон~Trazodone
Вортиоксетин~Vortioxetine
# serum:ng/mL|3200|антипсихотик, от концентрации которого зависят и действие, и побочные эффекты~an antipsychotic whose level governs both benefit and side effects
Клозапин~Clozapine
Оланзапин~Olanzapine
Кветиапин~Quetiapine
Рисперидон~Risperidone
Палиперидон~Paliperidone
Арипипразол~Aripiprazole
Галоперидол~Haloperidol
Амисульприд~Amisulpride
Зипрасидон~Ziprasidone
Зуклопентиксол~Zuclopenthixol
Хлорпромазин~Chlorpromazine
# serum:mmol/L|1100|стабилизатор настроения, который накапливается при обезвоживании и болезнях почек~a mood stabiliser that builds up in dehydration and kidney disease
Литий~Lithium
# serum:ng/mL|2900|сердечный препарат, избыток которого сам может нарушать ритм~a heart medicine that in excess can itself upset the rhythm
Дигоксин~Digoxin
Амиодарон~Amiodarone|serum:µg/mL|кордарон
Флекаинид~Flecainide
Пропафенон~Propafenone
Соталол~Sotalol
Прокаинамид~Procainamide|serum:µg/mL
Лидокаин~Lidocaine|serum:µg/mL
# plasma:ng/mL|3100|антикоагулянт, накопление которого повышает риск кровотечения~an anticoagulant that raises the risk of bleeding if it builds up
Ривароксабан~Rivaroxaban||ксарелто
Апиксабан~Apixaban||эликвис
Дабигатран~Dabigatran||прадакса
Эдоксабан~Edoxaban
# plasma:ng/mL|4200|противоопухолевое средство, дозу которого уточняют по концентрации~a cancer medicine whose dose is refined by its level
Метотрексат~Methotrexate|serum:µmol/L
Иматиниб~Imatinib
Нилотиниб~Nilotinib
Сунитиниб~Sunitinib
Пазопаниб~Pazopanib|plasma:µg/mL
Митотан~Mitotane|plasma:mg/L
Бусульфан~Busulfan
# serum:µg/mL|5900|препарат антител, уровень которого падает, если организм вырабатывает антитела к нему~an antibody medicine whose level falls if the body makes antibodies against it
Инфликсимаб~Infliximab
Адалимумаб~Adalimumab
Ведолизумаб~Vedolizumab
Устекинумаб~Ustekinumab
Голимумаб~Golimumab
Цертолизумаб~Certolizumab
# serum:µg/mL|2600|метилксантин, избыток которого вызывает сердцебиение и судороги~a methylxanthine that in excess causes palpitations and seizures
Теофиллин~Theophylline||эуфиллин
Кофеин~Caffeine
# serum:µg/mL|2400|обезболивающее, при передозировке которого нужна скорая помощь~a painkiller whose overdose needs emergency care
Парацетамол~Paracetamol
Салицилат~Salicylate||аспирин
# plasma:mg/L|4200|препарат, который выводится месяцами; его уровень проверяют перед беременностью~a medicine that takes months to clear and is checked before pregnancy
Терифлуномид~Teriflunomide||лефлуномид
# plasma:µg/mL|3400|противотуберкулёзное средство, низкий уровень которого замедляет излечение~a tuberculosis medicine whose low level slows a cure
Рифампицин~Rifampicin
Изониазид~Isoniazid
Пиразинамид~Pyrazinamide
Этамбутол~Ethambutol
Циклосерин~Cycloserine
# serum:ng/mL|2900|бензодиазепин, накопление которого вызывает сонливость и падения~a benzodiazepine that causes drowsiness and falls if it builds up
Диазепам~Diazepam
Алпразолам~Alprazolam
Лоразепам~Lorazepam
Оксазепам~Oxazepam
Нитразепам~Nitrazepam
# blood:ng/mL|3600|средство от волчанки, длительный избыток которого вредит сетчатке~a lupus medicine whose long-term excess harms the retina
Гидроксихлорохин~Hydroxychloroquine||плаквенил
`;
