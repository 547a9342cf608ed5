import { LIMITS } from '../limits';
import type { LegalPage } from './page';

export const TERMS: LegalPage = {
  title: { en: 'Terms of use', ja: '利用規約' },
  namesOperator: true,
  sections: [
    {
      heading: { en: 'The service', ja: 'このサービスについて' },
      paragraphs: [
        {
          en: 'Kochi is a place to share photos taken in Kochi Prefecture. The camera works only inside the prefecture; you can browse, like and comment from anywhere. By creating an account you agree to these terms with the operator named below.',
          ja: 'Kochiは、高知県内で撮った写真を共有するサービスです。カメラは県内でのみ使えます。閲覧、いいね、コメントはどこからでもできます。アカウントを作成すると、下記の運営者との間でこの規約に同意したことになります。',
        },
        {
          en: 'Use an e-mail address of your own and keep your password to yourself. You answer for what is done with your account.',
          ja: 'ご自身のメールアドレスを登録し、パスワードは他人に知らせないでください。アカウントで行われた操作の責任は、その利用者にあります。',
        },
      ],
    },
    {
      heading: { en: 'What is not allowed', ja: '禁止事項' },
      paragraphs: [
        {
          en: 'Do not post defamatory content or inappropriate images. Abuse, harassment, hatred, sexual or violent images, spam and anything unlawful are not tolerated.',
          ja: '誹謗中傷や不適切な画像を投稿しないでください。嫌がらせ、差別、性的または暴力的な画像、スパム、法令に違反する行為は一切認められません。',
        },
        {
          en: 'Do not infringe other people’s privacy, likeness or copyright, pose as someone else, fake your location, file false reports or disrupt the service.',
          ja: '他人のプライバシー、肖像権、著作権の侵害、なりすまし、位置情報の偽装、虚偽の報告、サービスの妨害を禁止します。',
        },
      ],
    },
    {
      heading: { en: 'Your photos and words', ja: '投稿の権利' },
      paragraphs: [
        {
          en: 'What you post stays yours. You allow the operator to store it, resize it and show it to other users for as long as you keep it posted. You can delete a post, a comment or your whole account at any time.',
          ja: '投稿の権利は投稿者に帰属します。投稿している間、運営者がそれを保存、縮小し、ほかの利用者に表示することを許諾するものとします。投稿、コメント、アカウントはいつでも削除できます。',
        },
      ],
    },
    {
      heading: { en: 'Reports and moderation', ja: '報告と対応' },
      paragraphs: [
        {
          en: `You can report another user’s post or comment, and block its author. An item with ${LIMITS.reportsToHide} open reports is hidden until a moderator has reviewed it.`,
          ja: `ほかの利用者の投稿やコメントを報告したり、その利用者をブロックしたりできます。未対応の報告が${LIMITS.reportsToHide}件に達すると、管理者が確認するまで非表示になります。`,
        },
        {
          en: 'Moderators remove what breaks these terms and may suspend its author. My Page tells you when a post of yours is removed, and why. While suspended you can only see and delete your own posts, or delete your account. To appeal, contact the operator.',
          ja: '管理者は規約に違反する内容を非公開にし、投稿者を利用停止にすることがあります。投稿が非公開になると、マイページに理由が表示されます。利用停止中にできるのは、自分の投稿の確認と削除、アカウントの削除のみです。異議がある場合は運営者にご連絡ください。',
        },
      ],
    },
    {
      heading: { en: 'No guarantee', ja: '免責' },
      paragraphs: [
        {
          en: 'The location check and the printed place name rely on your phone and on public data, and can be wrong. Do not use them to find your way. The service may be interrupted, changed or ended, and is not a backup of your photos. Nothing here limits your rights under the law.',
          ja: '位置の判定と印字される地名は、端末の位置情報と公開データに基づくため、正しくない場合があります。道案内には使わないでください。サービスは中断、変更、終了することがあり、写真の保管を保証するものではありません。この規約は、法令に基づく利用者の権利を制限しません。',
        },
      ],
    },
  ],
};
