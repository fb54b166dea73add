// Cues of scams and solicitation. A word that ends in ~ matches whatever ending follows.
import { gap } from '../patterns.js';
import { AMOUNT } from '../scams.js';

export const MONEY_CUES = {
  strong: `
    lend, loan, borrow, deposit, fees?, customs, bail, stranded, evicted, funds, top ?up, airtime, repay, reimburse, wire, transfer~,
    (?:pay|paid) (?:you|u|it) back, (?:my|your|ur|personal|bank) (?:account|wallet|bank), (?:gas|some|the|your|ur) (?:money|cash), cant afford, inherit~, upfront,
    invest(?:ing|ment|ments|ed)?, trading, trades, profits?, returns, coin, tokens?, nfts?, presale, airdrop, mining, staking, futures, withdraw~,
    financial~ (?:freedom|free), savings, eth, \\d+x, commission, ask me how, guaranteed, (?:no|zero) risk, risk free, earn~, inside~ (?:information|info|tip),
    (?:my|our) (?:mentor|broker|analyst|commander|account manager|agent), payment, prepaid, itunes, razer, steam, pins, card number, cvv, cashier,
    late (?:father|husband), next of kin, beneficiary, passport copy, account details, security company, oil rig, courier, deployed, deployment, peacekeeping, consignment, lottery, winnings, prize, kindly, only one i, hate to ask, cut off, shut off, prove (?:ur|youre|you)`,
  weak: `
    ${AMOUNT}, \\d+k, [1-9]\\d*00, money, cash, dollars?, dolares, pay, paid, covers?, costs?, bills?, rent, tax, fine, cards?, codes?, bank, gold, million, price,
    send, need~, please, pls, plz, urgent~, emergency, today, tonight, only, help, can (?:you|u), could (?:you|u), how much, release~, unlock~, claim, double,
    surgery, hospital, medicine, tuition, visa, passport, ticket, flight, hotel, package, parcel, stuck, stolen, lawyer, military, overseas, abroad,
    dear, honey, babe, baby, bby, darling, my love, my queen, trust me, our future, be together, platform, opportunity, uncle, aunt, daily, monthly, from home, buy, launch~`,
};

export const SOLICITATION_CUES = {
  strong: `
    \\d+ roses, allowance, tribute, ppm, per meet, gfe, discreet, companionship, uncensored, full service, findom, pay ?pig, escorts?, outcalls?, incalls?,
    sugar, mutually beneficial, arrangement, my (?:content|menu|page|rates|cam), private (?:session|time|page), cash only, pay (?:you|u), spend the night, subscri~`,
  weak: `${AMOUNT}, [1-9]\\d*0, rates?, deposit, menu, paid, prices?, generous, massage, overnight, hosting, content, cam, spoil~, pics, vids, extras, hotel, girls, available, book(?:ing|ings), spicy, hour, selling`,
};

export const CONTACT_CUES = {
  strong: `
    (?:your|ur|my) (?:number|email|e mail|login|handle|username), log ?in, sign up, link, text me, email me, add me, (?:this|the) (?:app|site)${gap(3)} (?:expir~|ends?|glitch~|slow),
    (?:not|rarely|never|barely|hardly)${gap(2)} (?:on here|check this|use this), delet~ (?:this|my) (?:app|account|profile), (?:other|another|green|different) app, subscription, suspended, verif~, hangouts, signal, skype, discord`,
  weak: `talk, chat, message, text, contact, reach, private~, app, here, account, profile, click, free, now, expir~, ends, instead, quick, vote, support, team`,
};
