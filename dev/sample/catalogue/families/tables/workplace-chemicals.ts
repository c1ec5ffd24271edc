export const workplaceChemicals = `
name|offers|fact|causes # when
# Медосмотр при работе с растворителями и другими химикатами~A health check for work with solvents and other chemicals
Гиппуровая кислота~Hippuric acid|urine:mg/g*|продукт обмена толуола~a breakdown product of toluene|Повышается после контакта с толуолом и от пищи с бензоатами~Raised by toluene and by food with benzoates
Метилгиппуровые кислоты~Methylhippuric acids|urine:mg/g*|продукты обмена ксилолов~breakdown products of xylenes|Повышаются после работы с красками и лаками~Raised by work with paints and varnishes
Миндальная кислота~Mandelic acid|urine:mg/g*|продукт обмена стирола~a breakdown product of styrene|Повышается после работы со стеклопластиком~Raised by work with fibreglass resin
Муконовая кислота~Muconic acid|urine:µg/g*|продукт обмена бензола~a breakdown product of benzene|Повышается от паров бензина, курения и сорбиновой кислоты~Raised by petrol fumes, smoking and sorbic acid
Фенол~Phenol|urine:mg/g*|сырьё для смол и пластиков~a raw material of resins and plastics|Повышается после контакта с фенолом или бензолом~Raised by exposure to phenol or benzene
Трихлоруксусная кислота~Trichloroacetic acid|urine:mg/L|продукт обмена трихлорэтилена~a breakdown product of trichloroethylene|Повышается после работы с обезжиривателями~Raised by work with degreasers
Метанол~Methanol|urine:mg/L blood:mg/L|ядовитый спирт; при отравлении им нужна скорая помощь~a poisonous alcohol; poisoning needs emergency care|Повышается от технических жидкостей и суррогатов алкоголя~Raised by industrial fluids and illicit alcohol
Ацетон~Acetone|urine:mg/L blood:mg/L|растворитель, который образуется и в организме~a solvent that the body also makes|Повышается при вдыхании паров, голодании и кетоацидозе~Raised by inhaled vapour, fasting and ketoacidosis
`;
