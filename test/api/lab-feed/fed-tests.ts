/** A panel of glucose and urea, a test of that glucose alone, and a sensitive test. */
export async function addFedTests(lab) {
  const ranges = [{ low: 4, high: 6 }];
  const panel = await lab.add.test(lab.city, { analytes: [{ loinc: '14749-6', ranges }, {}] });
  const [glucose, urea] = panel.analytes;
  const single = await lab.add.test(lab.city, { analytes: [glucose] });
  const hiv = await lab.add.test(lab.city, { sensitive: true });
  return { panel, single, hiv, glucose, urea };
}
