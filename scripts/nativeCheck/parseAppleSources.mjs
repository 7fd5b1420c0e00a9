// Run by .ci/native-syntax: parses Swift and Objective-C with tree-sitter.
// Usage: node parseAppleSources.mjs <grammarPrefix> <filePath>...

import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const [grammarPrefix, ...filePaths] = process.argv.slice(2);

// The grammars' peer ranges conflict, so they are installed outside the app.
const requireGrammar = createRequire(path.resolve(grammarPrefix, 'index.js'));
const Parser = requireGrammar('tree-sitter');

function findErrorLine(node) {
  const child = node.children.findLast(({ hasError }) => hasError);
  return child ? findErrorLine(child) : node.endPosition.row + 1;
}

for (const filePath of filePaths) {
  const language = filePath.endsWith('.swift') ? 'swift' : 'objc';
  const parser = new Parser();
  parser.setLanguage(requireGrammar(`tree-sitter-${language}`));
  // The grammar does not expand macros, and these two stand outside any statement.
  const source = fs
    .readFileSync(filePath, 'utf8')
    .replaceAll(/NS_ASSUME_NONNULL_(BEGIN|END)/g, '');
  const { rootNode } = parser.parse(source);
  if (rootNode.hasError) {
    console.error(
      `${filePath}: syntax error near line ${findErrorLine(rootNode)}`
    );
    process.exitCode = 1;
  }
}
