// What may be a scam or solicitation: money, sex, and ways to leave the app.
import { anyOf, gap, phrases } from './patterns.js';

export const AMOUNT = `(?:[$£€]\\d[\\d,.]*k?|\\d[\\d,.]*(?:[$£€]| (?:dollars|pounds|euros?|usd|gbp|eur|bucks|quid)))`;
const MONEY = `(?:${AMOUNT}|money|cash|funds|loan)`;
const FEE = anyOf(`
  (?:customs|clearance|release|processing|shipping|delivery|visa|transfer|activation|verification|registration|courier) (?:fees?|charges?),
  (?:hospital|medical|vet|phone) bills?, (?:my|the) (?:rent|flight|plane ticket|surgery|operation|fee|visa)`);

export const MONEY_TALK = phrases([
  `${anyOf('send, lend, loan, wire, transfer, give, spot, pay')} me${gap(3)} ${MONEY}`,
  `${anyOf('can, could, would, will, if, need')} (?:you|u)${gap(2)} ${anyOf('send, lend, loan, wire, transfer, spare, cover, pay, help')}${gap(5)} (?:${MONEY}|${FEE})`,
  `(?:^|[.] |please |just |pls )${anyOf('send, wire, transfer, deposit, pay, cover')}${gap(3)} (?:${MONEY}|${FEE})`,
  `${anyOf('i need, i just need, i only need, borrow, im short, i am short')}${gap(3)} ${MONEY}`,
  `help (?:me )?(?:with|pay|paying|cover)${gap(2)} ${FEE}`,
  `${anyOf('double, triple, multiply, grow')} your ${anyOf('money, savings, investment, income, capital')}`,
  `(?:make|made|earn|earned|making|earning)${gap(2)} ${AMOUNT} (?:a|per|every|in a|in one|last|this) (?:day|week|month)`,
  `(?:teach|show|guide|help) you${gap(3)} ${anyOf('invest, investing, trade, trading, earn')}`,
  `(?<!no )${anyOf('crypto, cryptocurrency, bitcoins?, btc, usdt, ethereum, binance, forex')}(?! bros?)`,
  `(?:account|card|funds|wallet)s? (?:is|are|was|got|has been|have been) ${anyOf('frozen, blocked, locked, suspended')}`,
  `your ${anyOf(`
    bank (?:details|account|login), (?:credit |debit )?card (?:number|details), account (?:number|details),
    password, social security, iban`)}`,
  `(?:send|tell|give|read|forward) me${gap(3)} code`,
  anyOf(`
    (?:gift|itunes|steam|google play|apple|amazon|prepaid) ?(?:cards?|vouchers?), western union, moneygram,
    (?:bank|wire|money) transfer, cash ?app, venmo, zelle, paypal, binary options, passive income,
    (?:trading|investment|mining) (?:platform|opportunity|app|signals|plan|pool|group),
    guaranteed (?:returns?|profits?|income), (?:customs|clearance|release|processing) (?:fees?|charges?),
    verification code, (?:\\d|six|four) digit code, seed phrase, my inheritance, (?:my|your|ur) (?:personal account|wallet address), pay you back(?= [a-z ]*(?:double|promise|as soon|when i))`),
]);

const NUDES = anyOf('nudes?, naked (?:pics?|photos?|pictures?), tits, boobs, feet pics');

export const SOLICITATION = phrases([
  `${anyOf('sell, selling, buy')}${gap(3)} ${NUDES}`,
  `${AMOUNT} (?:per|an|a|for an?|for the) ${anyOf('hour, hr, night, meet')}`,
  anyOf(`
    only ?fans, fansly, sugar (?:daddy|baby|mommy|mummy|mama), (?:in|out) ?calls? (?:and|or|only|available), incall, outcall,
    escort (?:services?|available), (?:private|cam|webcam) shows?, pay per meet, weekly allowance, my rates,
    (?:premium|exclusive|spicy|explicit|adult) (?:content|snap), (?:with|massage) happy ending, happy ending massage, generous (?:men|gentlemen|gents)`),
]);

export const SEXUAL_DEMANDS = phrases([
  `${anyOf('send, show, trade, swap')}${gap(3)} ${NUDES}`,
  anyOf('dick pics?(?<!no dick pics?), sit on my face, (?:want to|wanna|lets) fuck'),
]);

const APP = anyOf(
  'signal, line, skype, instagram, insta, ig, snap, facebook, messenger, discord, hangouts',
);

const DIGIT = anyOf('zero, oh, one, two, three, four, five, six, seven, eight, nine');

export const OTHER_APPS = phrases([
  anyOf('whats ?app, telegram, snapchat, wechat, kik, viber, google chat, link in (?:my )?bio'),
  `${anyOf('add, message, msg, text, dm, find, follow, reach, contact, write, chat, talk, hmu, move, continue')}${gap(3)} (?:on|to|via|at) (?:my )?${APP}`,
  `my ${anyOf('insta, instagram, ig, snap, skype')} (?:is|@[^ ]+)`,
  anyOf(`
    (?:verify|confirm) your (?:age|identity|account|profile), (?:click|tap|open|follow) (?:on )?(?:this|the|my) link,
    (?:talk|chat|move this|continue|take this) (?:somewhere else|elsewhere|off (?:this|the) (?:app|site)),
    dot (?:com|net|org), my (?:number|cell|email) is, (?:add|heres) my (?:snap|insta|ig|number)`),
  `(?:${DIGIT} ){6}${DIGIT}`,
]);

const ENDINGS =
  'com|net|org|info|biz|io|co|ly|app|xyz|top|site|online|club|vip|link|ru|cn|uk|example';

/** These two are matched before punctuation is dropped. */
export const LINK = new RegExp(
  `https?://|[[(](?:\\.|dot)[\\])]|\\bwww\\.|[a-z\\d]\\.(?:(?:${ENDINGS})(?![a-z\\d])|[a-z]{2,10}/[a-z\\d])|[a-z\\d]@[a-z\\d-]{1,63}\\.[a-z]`,
);
/** Nine digits or more, unless they are years, as in "2019 2020 2021". */
export const PHONE_NUMBER = /(?<!\d)(?!(?:19|20)\d\d\D)(?:\d[ ().-]{0,2}){8}\d/;
