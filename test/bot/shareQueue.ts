/** Oldest first. */
export async function getShareStates(bot) {
  return (await bot.getLog()).map(entry => entry.shareState).reverse();
}

export function getNotification(bot) {
  return bot.notifications.visibleNotifications.get('shareQueue');
}

export function runDuringRendering(bot, operation) {
  const { renderPdf } = bot.pdfRenderer;
  bot.pdfRenderer.renderPdf = async (fileName, html) => {
    await operation();
    return renderPdf(fileName, html);
  };
}
