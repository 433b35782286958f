import { createStarterFields } from '@/domain/forms/starterTemplates';
import type { TemplateContent } from '@/domain/forms/types';
import type { DeliveredFile } from '@dev/fakes/createNodeFileDialogs';
import { createTestContext } from '@tests/support/createTestContext';

import { openTemplateFile, pickOptionsFile, shareTemplate } from './templateFiles';
import { addTemplateCopy } from './templateLibrary';

async function createContextWithFile(name: string, content: string | Uint8Array) {
  const context = await createTestContext();
  context.platform.fileDialogs.setNextPickedFiles([{ name, content }]);
  return context;
}

test('a shared template opens on another device with every setting', async () => {
  const template: TemplateContent = {
    name: 'Gaz/MPB',
    geometryType: 'line',
    fields: createStarterFields('gas', 'fr'),
  };
  const sender = await createTestContext();
  await shareTemplate(sender, template);
  const [{ name, bytes }] = sender.platform.fileDialogs.sharedFiles as [DeliveredFile];

  expect(await openTemplateFile(await createContextWithFile(name, bytes))).toMatchObject(template);
});

test.each(['', '{"type":"FeatureCollection"}'])(
  'refuses the file content %j as a template',
  async (content) => {
    const context = await createContextWithFile('roads.json', content);

    await expect(openTemplateFile(context)).rejects.toMatchObject({
      code: 'templates.errors.notAForm',
    });
  },
);

test('a copy of a template gets a name of its own', async () => {
  const context = await createTestContext();
  const template = await addTemplateCopy(context, {
    name: 'Trees',
    geometryType: null,
    fields: [],
  });

  expect((await addTemplateCopy(context, template)).name).toBe('Trees (2)');
});

test('imports 1,000 options from a Windows-1252 CSV file', async () => {
  const text = Array.from({ length: 1000 }, (_, index) => `${index};"Chêne, vert"`).join('\r\n');
  const context = await createContextWithFile('essences.csv', Buffer.from(text, 'latin1'));

  expect((await pickOptionsFile(context)).slice(999)).toEqual(['999 – Chêne, vert']);
});

test('keeps the decimal commas of a single CSV column', async () => {
  const context = await createContextWithFile('sections.csv', 'Cuivre 1,5\r\nCuivre 2,5\r\n');

  expect(await pickOptionsFile(context)).toEqual(['Cuivre 1,5', 'Cuivre 2,5']);
});

test("ignores Excel's separator line", async () => {
  const context = await createContextWithFile('materials.csv', 'sep=;\r\nF;Fonte\r\n');

  expect(await pickOptionsFile(context)).toEqual(['F – Fonte']);
});
