export const bloodChemistry = `
name|offers|roubles|fact|causes|synonyms # when
# Уточнение состояния сердца и сердечно-сосудистого риска~A closer look at the heart and cardiovascular risk
Холестерин ЛПОНП~VLDL cholesterol|serum:mmol/L|520|холестерин частиц, переносящих триглицериды~the cholesterol of particles that carry triglycerides|Повышается при ожирении, диабете и употреблении алкоголя~Raised by obesity, diabetes and alcohol
Малые плотные ЛПНП~Small dense LDL|serum:mmol/L|2400|частицы, легко проникающие в стенку артерии~particles that easily enter the artery wall|Повышаются при инсулинорезистентности~Raised in insulin resistance
Окисленные ЛПНП~Oxidised LDL|serum:U/L|3200|частицы, изменённые окислением~particles altered by oxidation|Повышаются при курении и метаболическом синдроме~Raised by smoking and metabolic syndrome
Аполипопротеин E~Apolipoprotein E|serum:mg/L|1800|белок, помогающий печени удалять липопротеины~a protein that helps the liver clear lipoproteins|Повышается при дисбеталипопротеинемии~Raised in dysbetalipoproteinaemia
Липопротеин-ассоциированная фосфолипаза A2~Lipoprotein-associated phospholipase A2|serum:ng/mL|3500|фермент, связанный с воспалением в бляшках~an enzyme linked to plaque inflammation|Повышается при атеросклерозе, снижается при приёме статинов~Raised in atherosclerosis; lowered by statins|Lp-PLA2
Асимметричный диметиларгинин~Asymmetric dimethylarginine|plasma:µmol/L|3100|ингибитор синтеза оксида азота~an inhibitor of nitric oxide synthesis|Повышается при болезнях почек и сосудов~Raised in kidney and vascular disease|ADMA
Тропонин T высокочувствительный~High-sensitivity troponin T|serum:ng/L|1350|белок сердечной мышцы; при боли в груди нужна скорая помощь, а не плановый анализ~a heart muscle protein; chest pain needs an ambulance, not a booked test|Повышается при повреждении миокарда и почечной недостаточности~Raised in heart muscle injury and kidney failure
Растворимый ST2~Soluble ST2|serum:ng/mL|3200|маркер перегрузки и фиброза миокарда~a marker of heart strain and fibrosis|Повышается при сердечной недостаточности и воспалении~Raised in heart failure and inflammation
Альфа-гидроксибутиратдегидрогеназа~Alpha-hydroxybutyrate dehydrogenase|serum:U/L|450|фермент сердца и эритроцитов~an enzyme of the heart and red cells|Повышается при гемолизе и повреждении миокарда~Raised in haemolysis and heart muscle injury
# Остеопороз и другие болезни костей, контроль лечения~Osteoporosis and other bone disease; monitoring treatment
Пропептид проколлагена P1NP~Procollagen propeptide P1NP|serum:ng/mL|1950|маркер образования кости~a marker of bone formation|Повышается в период роста и после переломов, снижается при приёме бисфосфонатов~Raised in growth and after fractures; lowered by bisphosphonates
Остаза~Bone-specific alkaline phosphatase|serum:µg/L|1900|фермент клеток, строящих кость~an enzyme of bone-building cells|Повышается при болезни Педжета, остеомаляции и у детей~Raised in Paget disease, osteomalacia and childhood
Тартрат-резистентная кислая фосфатаза 5b~Tartrate-resistant acid phosphatase 5b|serum:U/L|2400|фермент клеток, разрушающих кость~an enzyme of bone-resorbing cells|Повышается при ускоренной потере кости~Raised in rapid bone loss
# Обследование при болезнях желудка и поджелудочной железы~A work-up of stomach or pancreatic disease
Пепсиноген I~Pepsinogen I|serum:µg/L|1250|профермент желёз тела желудка~a proenzyme of the stomach body's glands|Снижается при атрофическом гастрите~Low in atrophic gastritis
Пепсиноген II~Pepsinogen II|serum:µg/L|1250|профермент всех отделов желудка~a proenzyme of all parts of the stomach|Повышается при воспалении слизистой желудка~Raised when the stomach lining is inflamed
Гастрин-17~Gastrin-17|plasma:pmol/L|1700|гормон антрального отдела желудка~a hormone of the gastric antrum|Повышается при низкой кислотности, снижается при высокой~Raised by low stomach acid and lowered by high acid
Трипсин~Trypsin|serum:ng/mL|1900|фермент поджелудочной железы, расщепляющий белки~a pancreatic enzyme that digests protein|Повышается при остром панкреатите, снижается при недостаточности железы~Raised in acute pancreatitis; low in pancreatic insufficiency
# Уточнение причины и степени поражения печени~Finding the cause and extent of liver damage
Альфа-2-макроглобулин~Alpha-2 macroglobulin|serum:g/L|790|крупный белок, блокирующий протеазы~a large protein that blocks proteases|Повышается при фиброзе печени и нефротическом синдроме~Raised in liver fibrosis and nephrotic syndrome
Гиалуроновая кислота~Hyaluronic acid|serum:ng/mL|2900|компонент соединительной ткани~a component of connective tissue|Повышается при фиброзе печени и артритах~Raised in liver fibrosis and arthritis
5-нуклеотидаза~5-nucleotidase|serum:U/L|1100|фермент жёлчных канальцев~an enzyme of the bile canaliculi|Повышается при застое жёлчи~Raised in cholestasis
Глутаматдегидрогеназа~Glutamate dehydrogenase|serum:U/L|950|фермент митохондрий печени~an enzyme of liver mitochondria|Повышается при гибели клеток печени~Raised when liver cells die
Лейцинаминопептидаза~Leucine aminopeptidase|serum:U/L|950|фермент печени и жёлчных путей~an enzyme of the liver and bile ducts|Повышается при застое жёлчи и беременности~Raised in cholestasis and pregnancy
Аммиак~Ammonia|plasma:µmol/L|1400|токсичный продукт обмена белков~a toxic product of protein metabolism|Повышается при печёночной недостаточности и дефектах цикла мочевины~Raised in liver failure and urea cycle defects
# Длительное воспаление или изменение общего белка~Lasting inflammation or an abnormal total protein
Белковые фракции~Protein electrophoresis|serum|690|разделение белков на альбумин и глобулины~the separation of proteins into albumin and globulins|Меняются при воспалении, болезнях печени и моноклональных гаммапатиях~Altered in inflammation, liver disease and monoclonal gammopathy|протеинограмма
Орозомукоид~Alpha-1 acid glycoprotein|serum:g/L|890|белок острой фазы~an acute-phase protein|Повышается при воспалении и травме~Raised by inflammation and injury
Амилоид A~Amyloid A|serum:mg/L|2600|быстро реагирующий белок острой фазы~a fast-reacting acute-phase protein|Повышается при инфекциях и аутовоспалительных болезнях~Raised in infection and autoinflammatory disease|SAA
Пресепсин~Presepsin|plasma:pg/mL|3900|фрагмент рецептора моноцитов~a fragment of a monocyte receptor|Повышается при сепсисе и почечной недостаточности~Raised in sepsis and kidney failure
# Мышечная слабость, гипогликемия или ацидоз~Muscle weakness, low blood sugar or acidosis
Альдолаза~Aldolase|serum:U/L|1300|фермент мышц и печени~an enzyme of muscle and liver|Повышается при миозитах и миодистрофиях~Raised in myositis and muscular dystrophy
Пируват~Pyruvate|plasma:µmol/L|1600|продукт расщепления глюкозы~a product of glucose breakdown|Повышается при дефиците пируватдегидрогеназы и тиамина~Raised in pyruvate dehydrogenase and thiamine deficiency
Бета-гидроксибутират~Beta-hydroxybutyrate|serum:mmol/L|1100|главное кетоновое тело~the main ketone body|Повышается при голодании, кетодиете и кетоацидозе~Raised in fasting, ketogenic diets and ketoacidosis|кетоны
Свободные жирные кислоты~Free fatty acids|serum:mmol/L|1400|топливо из жировой ткани~fuel released from fat tissue|Повышаются при голодании, стрессе и диабете~Raised in fasting, stress and diabetes|НЭЖК
Карнитин свободный~Free carnitine|plasma:µmol/L urine:mmol/mol*|2900|переносчик жирных кислот в митохондрии~the carrier of fatty acids into mitochondria|При первичном дефиците снижается в крови и теряется с мочой~In primary deficiency it is low in blood and lost in urine|L-карнитин
Карнитин общий~Total carnitine|plasma:µmol/L|2900|сумма свободного и связанного карнитина~free and bound carnitine together|Снижается при диализе и приёме вальпроатов~Low on dialysis and valproate
Ацилкарнитины~Acylcarnitine profile|plasma|4900|соединения карнитина с органическими кислотами~compounds of carnitine with organic acids|Меняются при дефектах окисления жиров и органических ацидемиях~Altered in fat oxidation defects and organic acidaemias
# Отклонение натрия, сильная жажда~Abnormal sodium or strong thirst
Осмоляльность~Osmolality|serum:mOsm/kg|990|общая концентрация растворённых частиц~the total concentration of dissolved particles|Повышается при обезвоживании, снижается при избытке воды~Raised by dehydration; lowered by excess water
# Подозрение на наследственную болезнь обмена~A suspected inherited metabolic disease
Биотинидаза~Biotinidase|serum:U/L|3600|фермент, высвобождающий биотин~the enzyme that recycles biotin|Снижается при наследственном дефиците~Low in inherited deficiency
Альфа-галактозидаза A~Alpha-galactosidase A|blood:µmol/L/h|4200|лизосомный фермент обмена гликолипидов~a lysosomal enzyme of glycolipid breakdown|Снижается при болезни Фабри; у женщин может оставаться обычной~Low in Fabry disease; may stay normal in women
Бета-глюкоцереброзидаза~Beta-glucocerebrosidase|blood:µmol/L/h|4200|лизосомный фермент, расщепляющий глюкоцереброзид~the lysosomal enzyme that splits glucocerebroside|Снижается при болезни Гоше~Low in Gaucher disease
Кислая альфа-глюкозидаза~Acid alpha-glucosidase|blood:µmol/L/h|4200|лизосомный фермент, расщепляющий гликоген~the lysosomal enzyme that splits glycogen|Снижается при болезни Помпе~Low in Pompe disease
Лизосомная кислая липаза~Lysosomal acid lipase|blood:µmol/L/h|4200|фермент, расщепляющий эфиры холестерина~the enzyme that splits cholesterol esters|Снижается при болезни Вольмана и болезни накопления эфиров холестерина~Low in Wolman disease and cholesteryl ester storage disease
Кислая сфингомиелиназа~Acid sphingomyelinase|blood:µmol/L/h|4200|фермент, расщепляющий сфингомиелин~the enzyme that splits sphingomyelin|Снижается при болезни Ниманна — Пика типов A и B~Low in Niemann–Pick disease types A and B
Альфа-L-идуронидаза~Alpha-L-iduronidase|blood:µmol/L/h|4200|фермент обмена гликозаминогликанов~an enzyme of glycosaminoglycan breakdown|Снижается при мукополисахаридозе I типа~Low in mucopolysaccharidosis type I
Галактоцереброзидаза~Galactocerebrosidase|blood:µmol/L/h|4200|фермент обмена липидов миелина~an enzyme of myelin lipid turnover|Снижается при болезни Краббе~Low in Krabbe disease
Хитотриозидаза~Chitotriosidase|plasma:nmol/mL/h|3900|фермент активированных макрофагов~an enzyme of activated macrophages|Повышается при болезни Гоше и саркоидозе~Raised in Gaucher disease and sarcoidosis
7-дегидрохолестерин~7-dehydrocholesterol|plasma:µmol/L|4400|предшественник холестерина~a precursor of cholesterol|Повышается при синдроме Смита — Лемли — Опица~Raised in Smith–Lemli–Opitz syndrome
`;
