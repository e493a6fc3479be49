/** A sheet starts a new A4 page in print, and is drawn as a page on screen. */
export const PAGE_STYLES = `
@page { size: A4; margin: 10mm; }
* { box-sizing: border-box; }
body { margin: 0; color: #000; font: 9pt/1.3 Arial, Roboto, 'Noto Sans', 'Noto Sans Devanagari', sans-serif; overflow-wrap: break-word; -webkit-text-size-adjust: none; }
h1, p { margin: 0; }
h1 { font-size: 12pt; text-align: center; }
table { width: 100%; border-spacing: 0; font: inherit; }
th, td { padding: 0.5mm 1mm; text-align: left; vertical-align: top; }
th { font-weight: normal; }
tr, .unbroken { break-inside: avoid; }
svg, img { display: block; width: 100%; image-rendering: pixelated; }
.sheet + .sheet { break-before: page; }
.columns { display: flex; justify-content: space-between; }
.half { width: 50%; }
.flexible { flex: 1; min-width: 0; }
.padded { padding: 1mm; }
.spaced { margin-top: 4mm; }
.text { word-break: break-word; }
.code { white-space: nowrap; }
.number { text-align: right; white-space: nowrap; }
.right { text-align: right; }
.center { text-align: center; }
.bold, .name, .values-bold .field :last-child { font-weight: bold; }
.name { font-size: 10pt; line-height: 1.35; }
.small { font-size: 8pt; }
.multiline, .note { white-space: pre-line; }
.note { padding-left: 3mm; font-size: 8pt; font-style: italic; font-weight: normal; }
.field { display: flex; }
.field :first-child { flex: none; width: var(--label-width, 19mm); }
.field :last-child { min-width: 0; padding-left: 1.5mm; }
.signature-space { height: 13mm; }
.cancelled { color: #b91c1c; font-size: 11pt; font-weight: bold; text-align: center; }
.upi { flex: none; width: 36mm; text-align: center; }
.upi svg { width: 26mm; margin: auto; }
.ruled th { border: solid #000; border-width: 1px 0; font-weight: bold; }
.ruled th, .ruled td { padding: 0.7mm 1.5mm; }
.ruled td { border-bottom: 1px solid #ddd; }
.ruled .total td { border-bottom-color: #000; font-weight: bold; }
.ruled :not(.total) + .total td { border-top: 1px solid #000; }
.watermark { position: fixed; top: 0; width: 100%; padding: 120mm 0 60mm; color: rgba(0, 0, 0, 0.07); font-size: 80pt; font-weight: bold; text-align: center; }
.watermark p { display: inline-block; transform: rotate(-25deg); }
@media screen {
  body { background: #e5eaf2; }
  .sheet { width: 210mm; min-height: 297mm; margin: 12px auto; padding: 10mm; background: #fff; box-shadow: 0 1px 6px rgba(0, 0, 0, 0.25); }
}`;
