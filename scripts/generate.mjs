// Writes the files that are derived from others. With --check, fails if one is out of date.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

/** Parses the Markdown that legal/ uses: one title, second-level headings, one line per block. */
function parseLegalDocument(markdown) {
  const [titleLine, ...lines] = markdown.split('\n').filter(Boolean);
  const sections = [{ heading: '', blocks: [] }];
  for (const line of lines) {
    if (line.startsWith('## ')) sections.push({ heading: line.slice(3), blocks: [] });
    else sections.at(-1).blocks.push(line);
  }
  return {
    title: titleLine.slice(2),
    sections: sections.filter(({ blocks }) => blocks.length > 0),
  };
}

function generateLegalDocuments() {
  const documents = readdirSync('legal').map((fileName) => [
    path.parse(fileName).name,
    parseLegalDocument(readFileSync(`legal/${fileName}`, 'utf8')),
  ]);
  return `${JSON.stringify(Object.fromEntries(documents), null, 2)}\n`;
}

async function generateApiTypes() {
  return (
    COMMENT_HEADER + astToString(await openapiTypescript(pathToFileURL('server/openapi.yaml')))
  );
}

const outputs = {
  'lib/content/legalDocuments.json': generateLegalDocuments(),
  'lib/core/community/schema.d.ts': await generateApiTypes(),
};

for (const [filePath, content] of Object.entries(outputs)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${filePath} is out of date. Run "npm run generate".`);
    process.exitCode = 1;
  }
}
