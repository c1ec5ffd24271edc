export const bodyFluids = `
name|offers|roubles|fact|causes|synonyms # when
# Обследование при болезнях нервной системы~A work-up of nervous system disease
Белок~Protein|csf:g/L|450|показатель проницаемости барьера между кровью и мозгом~a measure of how leaky the blood-brain barrier is|Повышается при менингите и синдроме Гийена — Барре~Raised in meningitis and Guillain–Barré syndrome
Глюкоза~Glucose|csf:mmol/L|450|сахар, уровень которого сравнивают с уровнем в крови~a sugar whose level is compared with that in blood|Снижается при бактериальном и грибковом менингите~Low in bacterial and fungal meningitis
Лактат~Lactate|csf:mmol/L|790|продукт бескислородного обмена~a product of anaerobic metabolism|Повышается при бактериальном менингите и митохондриальных болезнях~Raised in bacterial meningitis and mitochondrial disease
Цитоз~Cell count|csf:cells/µL|650|число лейкоцитов~the number of white cells|Повышается при менингите и энцефалите~Raised in meningitis and encephalitis
Олигоклональные IgG~Oligoclonal IgG bands|csf|4900|признак образования антител в нервной системе; для сравнения берут и кровь~a sign of antibodies made in the nervous system; blood is taken for comparison|Появляются при рассеянном склерозе и нейроинфекциях~Appear in multiple sclerosis and nervous system infections
Бета-амилоид 42~Amyloid beta 42|csf:pg/mL|9900|пептид, образующий бляшки в мозге~the peptide that forms brain plaques|Снижается при болезни Альцгеймера~Low in Alzheimer disease
Тау-белок общий~Total tau|csf:pg/mL|9900|маркер повреждения нейронов~a marker of neuron damage|Повышается при нейродегенерации и после инсульта~Raised in neurodegeneration and after a stroke
Тау-белок фосфорилированный~Phosphorylated tau|csf:pg/mL|9900|белок нейрофибриллярных клубков~the protein of neurofibrillary tangles|Повышается при болезни Альцгеймера~Raised in Alzheimer disease
Лёгкие цепи нейрофиламентов~Neurofilament light chain|csf:pg/mL|9900|белок каркаса нервных волокон~a scaffold protein of nerve fibres|Повышаются при повреждении аксонов и с возрастом~Raised by axon damage and with age
# Выяснение причины выпота~Finding the cause of an effusion
Белок~Protein|pleural:g/L ascites:g/L|450|показатель, помогающий отличить экссудат от транссудата~a measure that helps tell an exudate from a transudate|Повышается при воспалении и опухолях~Raised by inflammation and tumours
Лактатдегидрогеназа~Lactate dehydrogenase|pleural:U/L ascites:U/L|450|фермент, выходящий из повреждённых клеток~an enzyme released by damaged cells|Повышается при инфекциях и опухолях~Raised by infection and tumours
Глюкоза~Glucose|pleural:mmol/L ascites:mmol/L joint:mmol/L|450|сахар, который расходуют бактерии и лейкоциты~a sugar used up by bacteria and white cells|Снижается при гнойном воспалении~Low in pus-forming inflammation
Амилаза~Amylase|pleural:U/L ascites:U/L|450|фермент поджелудочной и слюнных желёз~an enzyme of the pancreas and salivary glands|Повышается при панкреатите и перфорации органов пищеварения~Raised in pancreatitis and gut perforation
Триглицериды~Triglycerides|pleural:mmol/L ascites:mmol/L|450|жиры, которыми богата лимфа~fats that are abundant in lymph|Повышаются при утечке лимфы~Raised when lymph leaks
Аденозиндезаминаза~Adenosine deaminase|pleural:U/L ascites:U/L|1500|фермент активированных лимфоцитов~an enzyme of activated lymphocytes|Повышается при туберкулёзе, нагноении и лимфомах~Raised in tuberculosis, pus-forming infection and lymphoma
Альбумин~Albumin|ascites:g/L|450|белок, уровень которого сравнивают с уровнем в сыворотке~a protein whose level is compared with that in serum|Разница с сывороткой велика при портальной гипертензии~The gap from serum is wide in portal hypertension
Кристаллы~Crystals|joint|1900|поиск уратов и пирофосфата в поляризованном свете~a search for urate and pyrophosphate under polarised light|Появляются при подагре и пирофосфатной артропатии~Appear in gout and pseudogout
# Бесплодие в паре, подготовка к ЭКО~A couple's infertility, or preparing for IVF
Спермограмма~Semen analysis|semen|2300|оценка числа и подвижности сперматозоидов~an assessment of sperm count and movement|Ухудшается после лихорадки, при варикоцеле и приёме анаболиков~Worsened by fever, varicocele and anabolic steroids
Морфология сперматозоидов по Крюгеру~Sperm morphology by strict criteria|semen:%|1500|доля клеток правильной формы~the share of normally shaped cells|Снижается при варикоцеле и перегревании~Lowered by varicocele and heat
MAR-тест IgG~MAR test, IgG|semen:%|1500|доля подвижных сперматозоидов, покрытых антителами IgG~the share of moving sperm coated with IgG|Повышается после травм и операций на яичках~Raised after testicular injury or surgery
MAR-тест IgA~MAR test, IgA|semen:%|1500|доля подвижных сперматозоидов, покрытых антителами IgA~the share of moving sperm coated with IgA|Повышается после воспаления или закупорки семенных путей~Raised after inflammation or blockage of the seminal ducts
Фрагментация ДНК сперматозоидов~Sperm DNA fragmentation|semen:%|7900|доля клеток с разрывами ДНК~the share of cells with DNA breaks|Повышается при курении, варикоцеле и с возрастом~Raised by smoking, varicocele and age
Фруктоза~Fructose|semen:mmol/L|1100|маркер работы семенных пузырьков~a marker of seminal vesicle function|Снижается при закупорке семявыбрасывающих протоков~Low when the ejaculatory ducts are blocked
Лимонная кислота~Citric acid|semen:mmol/L|1100|маркер секреции простаты~a marker of prostate secretion|Снижается при простатите~Low in prostatitis
Нейтральная альфа-глюкозидаза~Neutral alpha-glucosidase|semen:U/L|1700|маркер работы придатков яичек~a marker of epididymal function|Снижается при закупорке семявыносящих путей~Low when the seminal ducts are blocked
`;
