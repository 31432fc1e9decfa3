import { readFile, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import * as babelPlugin from 'prettier/plugins/babel';
import * as estreePlugin from 'prettier/plugins/estree';
import { format } from 'prettier/standalone';
import ts from 'typescript';
import { ContentError } from './contentError';
import { describeSyntaxFault } from './jsonSyntax';
import prettierOptions from '@/.prettierrc.json';

export interface JsonFile {
  value: unknown;
  byteCount: number;
  /** Returns "<file name>:<line number>" for the value at `path`, or for its nearest existing parent. */
  getLocation: (path: PropertyKey[]) => string;
}

/** Returns the members of an object or array node with their keys. Duplicate keys are kept. */
function listChildren(node: ts.Node): [key: PropertyKey, node: ts.Node][] {
  if (ts.isArrayLiteralExpression(node)) {
    return [...node.elements.entries()];
  }
  const properties = ts.isObjectLiteralExpression(node)
    ? node.properties.filter(ts.isPropertyAssignment)
    : [];
  return properties.map(({ name, initializer }) => [ts.isStringLiteral(name) ? name.text : '', initializer]);
}

function findNode(node: ts.Node, [key, ...remainingPath]: PropertyKey[]): ts.Node {
  const child = listChildren(node).find(([childKey]) => childKey === key);
  return child ? findNode(child[1], remainingPath) : node;
}

/** `JSON.parse` keeps the last of two equal keys, which would silently discard a correction. */
function findDuplicateKeys(node: ts.Node): [key: PropertyKey, node: ts.Node][] {
  const children = listChildren(node);
  return [
    ...children.filter(([key], index) => children.findIndex(([otherKey]) => otherKey === key) < index),
    ...children.flatMap(([, child]) => findDuplicateKeys(child)),
  ];
}

function decodeUtf8(bytes: Uint8Array, fileName: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ContentError([`${fileName}: the encoding is not UTF-8; save the file again as UTF-8`]);
  }
}

/** Reads strict JSON, as the app and the proxy import it. Throws a `ContentError` that names the line and cause. */
export async function readJsonFile(filePath: string): Promise<JsonFile> {
  const fileName = basename(filePath);
  const bytes = await readFile(filePath);
  const text = decodeUtf8(bytes, fileName);
  const sourceFile = ts.parseJsonText(fileName, text);
  const formatLocation = (offset: number) =>
    `${fileName}:${sourceFile.getLineAndCharacterOfPosition(offset).line + 1}`;

  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    const { offset, cause } = describeSyntaxFault(text, String(error));
    throw new ContentError([`${formatLocation(offset)}: invalid JSON: ${cause}`]);
  }

  const rootNode = sourceFile.statements[0]?.expression ?? sourceFile;
  const getNodeLocation = (node: ts.Node) => formatLocation(node.getStart(sourceFile));
  const duplicateFaults = findDuplicateKeys(rootNode).map(
    ([key, node]) => `${getNodeLocation(node)}: "${String(key)}" appears twice in one object; delete one`,
  );
  if (duplicateFaults.length > 0) {
    throw new ContentError(duplicateFaults);
  }
  return { value, byteCount: bytes.length, getLocation: (path) => getNodeLocation(findNode(rootNode, path)) };
}

/** Writes `value` in the repository's Prettier format. */
export async function writeJsonFile(filePath: string, value: unknown): Promise<void> {
  const options = { ...prettierOptions, parser: 'json', plugins: [babelPlugin, estreePlugin] };
  await writeFile(filePath, await format(JSON.stringify(value, null, 2), options));
}
