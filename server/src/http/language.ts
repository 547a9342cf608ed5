import { type Language, LANGUAGES } from '@kochi/domain';
import type { FastifyRequest } from 'fastify';

/** The language that `Accept-Language` asks for, whatever the region. English by default. */
export function languageOf(request: FastifyRequest): Language {
  const header = request.headers['accept-language'] ?? '';
  const wishes = header.toLowerCase().split(',').map(readWish);
  const best = wishes
    .sort((a, b) => b.weight - a.weight)
    .find(wish => wish.language && wish.weight > 0);
  return best?.language ?? 'en';
}

function readWish(wish: string): { language?: Language; weight: number } {
  const [tag = '', weight = '1'] = wish.split(/;\s*q=/);
  const primary = tag.trim().split(/[-_]/)[0];
  return { language: LANGUAGES.find(language => language === primary), weight: Number(weight) };
}
