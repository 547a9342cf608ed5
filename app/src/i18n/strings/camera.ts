export const camera = {
  title: { en: 'Camera', ja: 'カメラ' },
  shutter: { en: 'Take photo', ja: '撮影する' },
  flip: { en: 'Switch camera', ja: 'カメラを切り替える' },
  openSettings: { en: 'Open settings', ja: '設定を開く' },
  turnOnPrecise: { en: 'Turn on Precise Location', ja: '正確な位置情報をオンにする' },

  checking: { en: 'Checking location…', ja: '現在地を確認中…' },
  inside: { en: 'In Kochi ✓', ja: '高知県内 ✓' },
  outside: { en: 'Outside Kochi', ja: '高知県外' },
  imprecise: {
    en: 'Location too imprecise, try outdoors',
    ja: '位置が不正確です。屋外でお試しを',
  },
  timeout: { en: 'Location not found', ja: '現在地を取得できません' },
  off: { en: 'Location is off', ja: '位置情報がオフです' },
  denied: { en: 'Location not allowed', ja: '位置情報が許可されていません' },

  outsideHint: {
    en: 'The camera works only inside Kochi Prefecture. Until you get there, you can browse, like and comment.',
    ja: 'カメラは高知県内でのみ使えます。写真の閲覧、いいね、コメントはどこからでも楽しめます。',
  },
  impreciseHint: {
    en: 'Your phone cannot place you to within a kilometre. A view of the sky helps.',
    ja: '現在地の誤差が1kmを超えています。空が見える場所に移動してください。',
  },
  approximateHint: {
    en: 'This app may see only your approximate location. Turn on Precise Location in Settings, so that it can tell that you are in Kochi.',
    ja: 'おおよその位置情報だけが許可されています。高知県内にいることを確認できるよう、設定で「正確な位置情報」をオンにしてください。',
  },
  timeoutHint: {
    en: 'Your phone has not found where it is yet. Move to where you can see the sky, and try again.',
    ja: '現在地をまだ取得できていません。空が見える場所で、もう一度お試しください。',
  },
  offHint: {
    en: 'Turn on your phone’s location, so that the camera can check that you are in Kochi.',
    ja: '高知県内にいることを確認するため、端末の位置情報をオンにしてください。',
  },
  locationDeniedHint: {
    en: 'The camera needs your location to check that you are in Kochi and to print the place name. Others never see your exact position. In Settings, turn location on and allow it for this app.',
    ja: '高知県内にいることの確認と地名の印字に、位置情報が必要です。正確な位置がほかの人に表示されることはありません。設定で位置情報をオンにし、このアプリに許可してください。',
  },
  cameraDeniedHint: {
    en: 'Every photo here is taken on the spot, so the app needs your camera. Allow it in Settings.',
    ja: '写真はその場で撮影するため、カメラへのアクセスが必要です。設定でカメラを許可してください。',
  },
  cameraFailedHint: {
    en: 'The camera could not start. Close any other app that is using it, and try again.',
    ja: 'カメラを起動できませんでした。カメラを使っているほかのアプリを閉じて、もう一度お試しください。',
  },
};
