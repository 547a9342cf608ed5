import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const inApp = (...parts: string[]): string =>
  path.resolve(import.meta.dirname, '../..', ...parts);

export const inPackages = (...parts: string[]): string => inApp('../node_modules', ...parts);

export const readText = (file: string): string => readFileSync(inApp(file), 'utf8');

export const readJson = <Content>(file: string): Content => JSON.parse(readText(file));

export const readPlist = <Content>(file: string): Content => plist.parse(readText(file)) as Content;

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});

/** Attributes become properties, without their `android:` or `tools:` prefix. */
export const readXml = <Content>(file: string): Content => xml.parse(readText(file), true);
