import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const bundled = import.meta.glob<string>('../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under its file's name, which is how a phone finds it too. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries({ ...bundled, 'Ionicons.ttf': ionicons });
  await Promise.all(
    fonts.map(async ([file, url]) => {
      const family = file.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
