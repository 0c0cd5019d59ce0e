import { LIMITS } from '@worthrobe/contract';

export interface HelpTopic {
  title: string;
  answers: { question: string; paragraphs: string[] }[];
}

export const HELP_TOPICS: readonly HelpTopic[] = [
  {
    title: 'Estimates',
    answers: [
      {
        question: 'How is an estimate worked out?',
        paragraphs: [
          'It is the median, or middle, of real prices. With three or more completed sales of your exact piece, only those sales count. With fewer, every price for your exact piece counts. With none, prices of similar products count.',
          'No price is adjusted or invented. Open Sources on any piece to see which prices made its estimate, and why the others did not.',
        ],
      },
      {
        question: 'What does the range mean?',
        paragraphs: [
          'It is the middle half of the same prices: a quarter lie below it and a quarter above. It shows how much the evidence agrees, and is not a forecast. A single price has no range.',
        ],
      },
      {
        question: 'What are good and limited evidence?',
        paragraphs: [
          'Good evidence is three or more prices for your exact piece, at least one of them a completed sale. Limited evidence is anything less, including prices of similar products only.',
          '"Not enough evidence" means that no price counts yet. The piece then has no estimate and stays out of your totals.',
        ],
      },
      {
        question: 'What is an unconfirmed price?',
        paragraphs: [
          "A price is confirmed when Worthrobe read it on the listing's page, a moderator saw it there, or it came from this server's own records. Any other price, such as an accepted best offer, still counts but carries the label.",
        ],
      },
      {
        question: 'Exact match or similar product?',
        paragraphs: [
          'Exact means the same style code, reference number or barcode, or else the same brand, model and colorway. A new piece is only similar to a used one. For bags and watches, size is part of the product.',
          'When in doubt, a listing is similar. If research gets one wrong, choose "Not my piece" from its menu in Sources.',
        ],
      },
      {
        question: 'How are other currencies handled?',
        paragraphs: [
          "Everything is shown in US dollars, converted at the European Central Bank's reference rates. A converted source shows its original price, the rate and the rate's date. With no rate it is listed but not counted.",
          'What you paid is converted once, at the rate for the purchase date. It reads "approx." when no rate lies within a week of that date, and you can enter the dollar amount yourself.',
        ],
      },
    ],
  },
  {
    title: 'Sources',
    answers: [
      {
        question: 'Where do prices come from?',
        paragraphs: [
          "From your piece's own link, from listings that collectors submitted and a moderator approved, and from records and shops that this server's operator added. Coverage varies by piece.",
        ],
      },
      {
        question: 'My piece has no estimate. What can I do?',
        paragraphs: [
          'Add its style code or reference number, and tap Refresh. If that finds nothing, tap Find listings, copy the link of a completed sale, come back and tap Paste. It counts once a moderator approves it.',
        ],
      },
      {
        question: 'What counts as sold?',
        paragraphs: [
          'A completed sale of that one item. "Sold out", "ended" and "37 sold" are not sales. An ask is what a seller wants now, and a historical price is an old ask, an ended listing or a guide price. Both may differ from what buyers pay.',
        ],
      },
      {
        question: 'Can I change a source that I submitted?',
        paragraphs: [
          'Yes. Its menu in Sources has Edit and Withdraw. An edit returns it to review. A rejected source shows the reason.',
        ],
      },
    ],
  },
  {
    title: 'Your closet',
    answers: [
      {
        question: 'How do I get a piece recognized from a photo?',
        paragraphs: [
          `Photograph the size label, box label, dial or barcode: recognition relies on printed text and codes. A screenshot of a listing works too. You can add up to ${LIMITS.maxPhotosPerPiece} photos, and always search the catalog or enter the details by hand.`,
        ],
      },
      {
        question: "Why can't some links be read?",
        paragraphs: [
          'Several resale sites block automatic readers. The link is kept as a source, and you can add its price yourself.',
        ],
      },
      {
        question: 'Which pieces are in my totals?',
        paragraphs: [
          'Owned pieces that have both a price paid and an estimate. Enter 0 for a gift; a blank price is unknown. Tap "pieces valued" in your closet to see what is left out.',
          'Sold pieces show realized profit: the sale price minus fees and what you paid. Wishlist pieces never count.',
        ],
      },
      {
        question: 'How does value history work?',
        paragraphs: [
          'Your totals are recorded once a day, at the first refresh, and never rewritten. Adding a piece raises the total but is never shown as a gain.',
        ],
      },
      {
        question: 'What works offline?',
        paragraphs: [
          'You can browse your closet and its sources, add pieces by hand, edit, sell and delete. Changes are sent when you reconnect. Identification, research, submitting a source and Discover need a connection.',
        ],
      },
    ],
  },
  {
    title: 'Privacy and account',
    answers: [
      {
        question: 'Who can see my closet?',
        paragraphs: [
          'Only you, until you make it public in Settings, under Privacy. A public closet shows your display name and the names, photos and estimates of owned pieces. What you paid stays hidden unless you choose to show it.',
          'Notes, serial numbers, sizes, purchase dates, sources, sold pieces and your wishlist are never public. A card that you share does show what you paid.',
        ],
      },
      {
        question: 'What does a moderator see?',
        paragraphs: [
          "A source that you submit, or a link of yours that couldn't be read, with the piece's name, details, size and condition. Never what you paid, your notes, a serial number or a private photo.",
        ],
      },
      {
        question: 'What does membership add?',
        paragraphs: [
          `Up to ${LIMITS.maxClosetCount.member} closets, spreadsheet import, CSV export, an insurance report, more card styles and your own card backgrounds. If it ends, nothing is deleted: your extra closets become read-only.`,
        ],
      },
      {
        question: 'How do I delete my account?',
        paragraphs: [
          "Choose Delete account in Settings. It removes your closets, pieces and photos, and can't be undone. Listings of yours that were approved stay as market evidence, with no link to you.",
        ],
      },
    ],
  },
];
