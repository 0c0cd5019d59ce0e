/// <reference types="vite/types/importMeta.d.ts" />

const fontUrlsByPath = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each font under its file name, as iOS and Android do. */
export async function loadFonts(): Promise<void> {
  // A style element, because html2canvas does not see fonts added through `document.fonts`.
  const style = document.head.appendChild(document.createElement('style'));
  const fontFamilies = Object.entries(fontUrlsByPath).map(([path, url]) => {
    const fontFamily = path.replace(/^.*\/|\.ttf$/g, '');
    style.append(`@font-face { font-family: ${fontFamily}; src: url(${url}); }`);
    return fontFamily;
  });
  await Promise.all(fontFamilies.map((fontFamily) => document.fonts.load(`1em ${fontFamily}`)));
}
