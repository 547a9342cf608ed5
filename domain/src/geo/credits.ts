/** The map data's credits, one line for each source. The Japanese wording is the publishers'. */
export const MAP_CREDITS: readonly string[] = [
  '「平成27年国勢調査 小地域（町丁・字等）境界データ」（総務省統計局、e-Stat）を加工して作成',
  'GeoJSON: frogcat/japan-small-area (MIT License, Yuzo Matsuzawa)',
  '「アドレス・ベース・レジストリ」（デジタル庁、2022）を加工して作成 (code4fukui/address-japan)',
  'Starter map: made with Natural Earth; town halls © OpenStreetMap contributors (ODbL)',
];
