import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { language } from '../src/i18n';
import { loadFonts } from './fonts';
import { connectPanel } from './panel';

async function start(): Promise<void> {
  document.documentElement.lang = language;
  connectPanel();
  await loadFonts();
  createRoot(document.getElementById('root')!).render(createElement(App));
}

void start();
