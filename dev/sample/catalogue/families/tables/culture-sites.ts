export const cultureSites = `
offers|when
urine|Боль при мочеиспускании, повторные циститы, беременность~Painful urination, recurrent cystitis or pregnancy
uro|Выделения, зуд или жжение~Discharge, itching or burning
semen|Бесплодие, лейкоциты в эякуляте~Infertility, or white cells in semen
prostate|Признаки хронического простатита~Signs of chronic prostatitis
throat|Повторные ангины~Recurrent tonsillitis
nose|Затяжной гнойный насморк~Lasting pus-like nasal discharge
eye|Гнойный конъюнктивит~Conjunctivitis with pus
ear|Выделения из уха~Ear discharge
wound|Нагноение или медленное заживление раны~A festering or slowly healing wound
sputum|Кашель с гнойной мокротой~A cough with pus-like sputum
lavage|Пневмония, которая не поддаётся лечению~Pneumonia that does not respond to treatment
joint|Подозрение на гнойный артрит~Suspected septic arthritis
pleural|Плевральный выпот с лихорадкой~A pleural effusion with fever
milk|Мастит, который не поддаётся лечению~Mastitis that does not respond to treatment
bile|Воспаление жёлчного пузыря или протоков~Inflammation of the gallbladder or bile ducts
csf|Обследование в стационаре при менингите~A hospital work-up of meningitis
cervix|Цервицит, подготовка к вмешательству~Cervicitis, or preparing for a procedure
`;
