import type { LegalPage } from './page';

export const PRIVACY: LegalPage = {
  title: { en: 'Privacy notice', ja: 'プライバシーポリシー' },
  namesOperator: true,
  sections: [
    {
      heading: { en: 'What the server keeps', ja: 'サーバーに保存する情報' },
      paragraphs: [
        {
          en: 'Your account name, your e-mail address and a hash of your password, to run your account. The address is used to log in and to send you a reset code when you ask for one.',
          ja: 'アカウントの管理のため、アカウント名、メールアドレス、パスワードのハッシュ値を保存します。メールアドレスは、ログインと、ご依頼に応じた確認コードの送信に使います。',
        },
        {
          en: 'Your posts, each with its photo, caption, place name, time and the position where it was taken; and your likes, comments, reports and blocks. Hidden data in a photo, such as EXIF, is stripped when it arrives.',
          ja: '投稿（写真、キャプション、地名、日時、撮影位置）と、いいね、コメント、報告、ブロックを保存します。写真に含まれるEXIFなどの情報は、受信時に取り除きます。',
        },
        {
          en: 'To limit abuse, it counts requests such as log-in attempts by network address and e-mail address, for a short time. It does not log your network address.',
          ja: '不正利用を防ぐため、ログインの試行などの回数を、IPアドレスとメールアドレスごとに短時間記録します。IPアドレスをログに残すことはありません。',
        },
      ],
    },
    {
      heading: { en: 'Location and camera', ja: '位置情報とカメラ' },
      paragraphs: [
        {
          en: 'The app reads your position only while the camera screen is open, never in the background. It sends the position to the server to look up the place name; that look-up is not stored. The app does not read your photo library.',
          ja: '位置情報を取得するのはカメラ画面を開いている間だけで、バックグラウンドでは取得しません。地名を調べるために位置をサーバーに送りますが、この照会は保存しません。端末の写真ライブラリは読み取りません。',
        },
      ],
    },
    {
      heading: { en: 'Who sees what', ja: '公開される範囲' },
      paragraphs: [
        {
          en: 'Signed-in users see your account name, your posts with their place name and time, and your comments. Anyone who is given the address of a posted photo can open it. No user sees your e-mail address or your exact position, but a place name and a time do tell others roughly where you were.',
          ja: 'ログイン中の利用者には、アカウント名、投稿（地名と日時を含む）、コメントが表示されます。投稿した写真は、そのURLを知っている人なら誰でも開けます。メールアドレスと正確な位置がほかの利用者に表示されることはありませんが、地名と日時からおおよその居場所は分かります。',
        },
        {
          en: 'Moderators see reported items, the reports and who made them. The author of an item is never told who reported it. The operator has access to everything the server keeps.',
          ja: '管理者は、報告された内容、報告、報告者を確認できます。誰が報告したかが投稿者に知らされることはありません。運営者は、サーバーに保存されたすべての情報にアクセスできます。',
        },
      ],
    },
    {
      heading: { en: 'On your phone', ja: '端末に保存する情報' },
      paragraphs: [
        {
          en: 'The app keeps your log-in, your profile, recently seen posts, and photos that are waiting to be posted, with their positions. Logging out erases all but the waiting photos, which stay for your next log-in. Pictures you have viewed may stay in the phone’s image cache until the phone clears it.',
          ja: 'ログイン情報、プロフィール、最近表示した投稿、未投稿の写真とその撮影位置を端末に保存します。ログアウトすると、未投稿の写真以外は消去されます。表示した画像は、端末が消去するまで画像キャッシュに残ることがあります。',
        },
      ],
    },
    {
      heading: { en: 'Crash reports, ads and tracking', ja: 'クラッシュ報告、広告、トラッキング' },
      paragraphs: [
        {
          en: 'If the operator has turned crash reports on, the app tells the Bugsnag service when it starts and when it fails. A report holds the error, the app’s version, the phone’s model and state, and a random id for this installation. It holds no log-in token, e-mail address or position.',
          ja: '運営者がクラッシュ報告を有効にしている場合、アプリの起動と不具合をBugsnagに送信します。報告には、エラーの内容、アプリのバージョン、端末の機種と状態、インストールごとのランダムなIDが含まれます。ログイン用トークン、メールアドレス、位置情報は含まれません。',
        },
        {
          en: 'This version contains no advertising network and does not track you across other apps or websites.',
          ja: 'このバージョンは広告ネットワークを利用しておらず、ほかのアプリやウェブサイトをまたぐトラッキングも行いません。',
        },
      ],
    },
    {
      heading: { en: 'Deleting your data', ja: 'データの削除' },
      paragraphs: [
        {
          en: 'Deleting a post erases its photo, position, likes, comments and reports. A post that a moderator removed is kept, unseen by other users, until you delete it.',
          ja: '投稿を削除すると、その写真、撮影位置、いいね、コメント、報告が消去されます。管理者が非公開にした投稿は、ご自身で削除するまで、ほかの利用者に見えない状態で保存されます。',
        },
        {
          en: 'You can delete your account on My Page, or without the app at /legal/delete-account on this service’s website. That erases your profile, e-mail address, posts, photos, likes, comments, reports and blocks. The record of moderators’ decisions stays, without your content. Any backups that the operator has made keep a copy until they are discarded.',
          ja: 'アカウントはマイページから削除できます。アプリがなくても、このサービスのウェブサイトの /legal/delete-account で削除できます。プロフィール、メールアドレス、投稿、写真、いいね、コメント、報告、ブロックが消去されます。管理者の対応記録は、投稿内容を含まない形で残ります。運営者がバックアップを作成している場合、その破棄まで複製が残ります。',
        },
      ],
    },
  ],
};
