/** expo-linking would navigate the preview's own tab away, and a page cannot open settings. */
export const browserLinking = {
  async openURL(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    throw new Error('A web page cannot open the browser settings');
  },
};
