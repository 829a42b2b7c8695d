import { expect, test } from '@playwright/test';

import { TEMPLATES } from '../app/pdf/templates';
import { BUYER, COMPANY, DETAILS, LONGEST_DETAILS } from '../test/fixtures/documents';
import { readPdf } from './support/pdf';

const SIXTY_CHARACTER_NAME = 'María de los Ángeles Guadalupe Inmaculada Concepción del Mar';
const LAYOUTS = {
  sale_contract: { pageCount: 2, pageSize: '612 x 792' },
  transfer_form: { pageCount: 2, pageSize: '792 x 612' },
  mandate_contract: { pageCount: 1, pageSize: '612 x 792' },
};
const LAYOUT_CASES = {
  'usual details': DETAILS,
  'the longest details': LONGEST_DETAILS,
  'the most text at the regular font size': {
    ...DETAILS,
    price: LONGEST_DETAILS.price,
    seller: { ...COMPANY, id_number: '800123456' },
    buyer: COMPANY,
    terms: {
      ...DETAILS.terms,
      payment_terms: 'Efectivo',
      lien: 'retained',
      lien_creditor: 'Banco',
    },
    agent: { role: 'thirdParty', person: COMPANY.representative },
  },
};

async function printTemplate(page, kind, changes = {}) {
  await page.setContent(TEMPLATES[kind].render({ ...DETAILS, ...changes }));
  return readPdf(await page.pdf({ preferCSSPageSize: true }));
}

/** Returns the text of each contract page and filled form cell that its content outgrows. */
function findOverflows(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('.page, .value, .code')]
      .filter((box) => {
        const bounds = box.getBoundingClientRect();
        return [...box.children].some((child) => {
          const { bottom, right } = child.getBoundingClientRect();
          return bottom > bounds.bottom || right > bounds.right;
        });
      })
      .map((box) => box.textContent.slice(0, 80)),
  );
}

for (const [kind, layout] of Object.entries(LAYOUTS)) {
  for (const [caseName, details] of Object.entries(LAYOUT_CASES)) {
    test(`${kind} fits its Letter pages with ${caseName}`, async ({ page }) => {
      const pdf = await printTemplate(page, kind, details);

      expect(pdf).toMatchObject(layout);
      expect(pdf.pageTexts).not.toContain('');
      expect(await findOverflows(page)).toEqual([]);
    });
  }

  test(`${kind} prints markup characters as text`, async ({ page }) => {
    const { text } = await printTemplate(page, kind, { buyer: COMPANY });

    expect(text).toContain('María José Muñoz & Peña <hijos>');
  });

  test(`${kind} prints a 60-character name whole`, async ({ page }) => {
    const buyer = { ...BUYER, given_names: SIXTY_CHARACTER_NAME };

    expect((await printTemplate(page, kind, { buyer })).text).toContain(SIXTY_CHARACTER_NAME);
  });
}

for (const kind of ['sale_contract', 'transfer_form']) {
  test(`${kind} prints the address as typed`, async ({ page }) => {
    expect((await printTemplate(page, kind)).text).toContain('Cra. 7 # 45-10');
  });
}

for (const kind of ['sale_contract', 'mandate_contract']) {
  test(`${kind} keeps the signatures on a page with clauses`, async ({ page }) => {
    const { pageTexts } = await printTemplate(page, kind, LONGEST_DETAILS);

    expect(pageTexts.at(-1)).toMatch(/(NOVENA|CUARTA)\..*Leído y aceptado.*Huella.*Huella/);
  });
}

for (const [price, expectedText] of [
  [1_000_000, 'UN MILLÓN DE PESOS M/CTE ($ 1.000.000)'],
  [21_000_000, 'VEINTIÚN MILLONES DE PESOS M/CTE ($ 21.000.000)'],
  [31_500_000, 'TREINTA Y UN MILLONES QUINIENTOS MIL PESOS M/CTE ($ 31.500.000)'],
]) {
  test(`the sale contract states ${price} in words and figures`, async ({ page }) => {
    const { text } = await printTemplate(page, 'sale_contract', { price });

    expect(text).toContain(`El precio es de ${expectedText}`);
  });
}

test('the sale contract names the creditor of a lien', async ({ page }) => {
  const terms = { ...DETAILS.terms, lien: 'lifted', lien_creditor: 'Banco Ceiba' };

  const { text } = await printTemplate(page, 'sale_contract', { terms });

  expect(text).toContain('prenda a favor de Banco Ceiba');
});

test('the mandate makes the seller principal when the buyer files', async ({ page }) => {
  const { text } = await printTemplate(page, 'mandate_contract');

  expect(text).toMatch(/MANDANTE: Laura Gómez Rincón.*EL MANDATARIO: Andrés Felipe Muñoz/);
});

test('the mandate makes both parties principals when a third person files', async ({ page }) => {
  const agent = { role: 'thirdParty', person: COMPANY.representative };

  const { text } = await printTemplate(page, 'mandate_contract', { agent });

  expect(text).toMatch(/MANDANTE: Laura.*MANDANTE: Andrés.*EL MANDATARIO: María José Muñoz/);
});

test('the transfer form has boxes 1 to 23', async ({ page }) => {
  const { pageTexts } = await printTemplate(page, 'transfer_form');

  const boxNumbers = [...pageTexts[0].matchAll(/\b(\d{1,2})\. [A-Z]/g)].map(([, number]) => number);

  expect(new Set(boxNumbers).size).toBe(23);
});

for (const [lien, expectedLabels] of [
  ['none', ['TRASPASO']],
  ['lifted', ['TRASPASO', 'LEVANTA\nPRENDA']],
]) {
  test(`box 3 marks the procedures for lien "${lien}"`, async ({ page }) => {
    await printTemplate(page, 'transfer_form', { terms: { ...DETAILS.terms, lien } });

    const labels = await page
      .locator('.cell:has(.mark) + .cell:not(.option, .label, .title)')
      .allTextContents();

    expect(labels.filter((label) => /^[A-Z\s]{6,}$/.test(label))).toEqual(expectedLabels);
  });
}
