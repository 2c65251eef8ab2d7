import { readFile } from 'node:fs/promises';
import { size } from '#app/ui/tokens.ts';
import { expect, test } from './support/fixtures.ts';
import { COLOR_RULES, inspect, violations } from './support/tour/inspect.ts';
import { layoutFaults } from './support/tour/layoutFaults.ts';
import { TOURS } from './support/tour/tours.ts';

/** Routes are declared as types, so their names are read from the source. */
async function declaredRoutes(): Promise<string[]> {
  const { default: ts } = await import('typescript');
  const path = 'src/app/navigation/routes.ts';
  const source = ts.createSourceFile(path, await readFile(path, 'utf8'), ts.ScriptTarget.Latest);
  const typeNamed = (name: string) =>
    source.statements.filter(ts.isTypeAliasDeclaration).find((alias) => alias.name.text === name)
      .type;

  const screens = typeNamed('Routes').members.map(({ name }) => name.text);
  const tabs = typeNamed('TabRoutes').typeArguments[0].types.map(({ literal }) => literal.text);
  return screens.flatMap((name) => (name === 'Tabs' ? tabs : [name]));
}

test('the tours stop at every route', async () => {
  const toured = Object.values(TOURS).flatMap((stops) => stops.map(([route]) => route));
  expect(new Set(toured)).toEqual(new Set(await declaredRoutes()));
});

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <main id="app" style="font: 20px/20px sans-serif">
      <p style="width: 30px; overflow-wrap: anywhere">Broken</p>
      <p style="width: 30px; overflow: hidden">Sideways</p>
      <p style="height: 8px; overflow: hidden">Clipped</p>
      <p>Under</p><p style="margin-top: -40px">Over</p>
      <input aria-label="Search" placeholder="A long example" style="width: 48px; height: 48px">
      <button style="width: 60px; height: 40px">Small</button>
      <button style="width: 48px; height: 48px"></button>
      <div tabindex="0" style="height: 48px">Plain</div>
    </main>`);

  expect(await page.evaluate(layoutFaults, size.target)).toEqual([
    'A word is broken: "Broken"',
    'Text overflows sideways: "Sideways"',
    'Text is clipped: "Clipped"',
    '"Under" overlaps: "Over"',
    'A field cuts off: "A long example"',
    'A control is 60 by 40: "Small"',
    expect.stringContaining('A control has no name'),
    'A control has no role: "Plain"',
  ]);
});

test('axe finds faint text, also when it is already in the page', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Sample</title><p>Words</p></html>');
  expect(await violations(page)).toEqual([]);

  await page.addStyleTag({ content: 'p { color: #aaa }' });
  expect(await violations(page, COLOR_RULES)).toEqual([expect.stringContaining('contrast')]);
});

for (const [subject, stops] of Object.entries(TOURS)) {
  test(`everyone can use ${subject}, in both themes and at every size`, async ({ phone }) => {
    test.slow();
    for (const [route, shows, ...steps] of stops) {
      for (const step of steps) await step(phone);
      await phone.sees(shows);
      expect.soft(await inspect(phone), `${route}, showing "${shows}"`).toEqual([]);
    }
  });
}
