// Slurs, threats and abuse aimed at someone, and what may be hate.
import { anyOf, gap, phrases } from './patterns.js';

const YOU = anyOf('you, u, ya, yourself, urself');
const YOUR = anyOf('your, ur');
const YOU_ARE = anyOf('youre, you are, u are, u r, ur, your, you look like, you sound like');
const I_WILL = anyOf(`
  i will, ill, im going to, i am going to, im gonna, i am gonna, gonna, imma, we will, i swear ill,
  i should, i want to, i wanna, someone should`);
const STRESS = anyOf(`
  a, an, such, so, just, really, nothing but, absolute, absolutely, total, complete, real, little,
  fucking, fuckin, bloody, damn, goddamn`);
const CRUEL = anyOf(`
  stupid, dumb, ugly, fat, worthless, pathetic, disgusting, useless, filthy, dirty, hideous,
  repulsive, retarded, brainless, frigid, vile, revolting, stuck up, ungrateful, miserable, lying`);
/** Abuse even with nothing before them but "you". */
const OBSCENE = anyOf(`
  bitch(?:es)?, cunts?, whores?, sluts?, slags?, skanks?, twats?, retards?, assholes?, arseholes?,
  dickheads?, motherfuckers?, wankers?, pricks?, fags?, faggots?, tranny, kike, scumbag,
  piece of (?:shit|trash|garbage|filth), waste of (?:space|oxygen|air|skin|life)`);
/** Also said in play, so they need a cruel word before them. */
export const INSULT = anyOf(`
  ${OBSCENE}, idiot, moron, loser, pig, cow, freak, bastard, trash, garbage, scum, hag, dyke, hoe,
  imbecile, whale, slob, creep`);
const NOT_A_GAME = `(?! ${anyOf('at, in, with kindness, to it, to the, there, a, an, some, off, my')}(?: |$))`;
const NOT_DENIED = `(?<!${anyOf('dont, not, never, to, youll, youd, could, might, can, will, gonna')} )`;

export const SLURS = phrases([
  anyOf(`
    niggers?, sand ?niggers?, wetbacks?, ragheads?, towelheads?, gooks, pakis, kikes, beaners?,
    porch monkeys?, jungle bunn(?:y|ies), shemales?, trannies, spics, ching chong`),
  `(?<!${anyOf('proud, im a, pork')} )faggots?(?! (?:and|with) (?:peas|mash|gravy|chips))`,
  `(?:${YOU}|${CRUEL}|fucking) ${anyOf('chinks?, coons?, gook, paki, spic, kike, nigga, tranny')}`,
]);

export const THREATS = phrases([
  `${I_WILL}(?: ${STRESS}| come and| find you and| come over and){0,2} ${anyOf(`
    kill, murder, hurt, rape, stab, strangle, choke, shoot, beat, punch, bury, gut, burn, drown`)} (?:${YOU}|${YOUR} (?:family|kids|dog|cat|face))${NOT_A_GAME}`,
  `${I_WILL}${gap(4)} ${anyOf('break, smash, slit, cut, bash, burn, snap')} (?:down )?${YOUR} (?:fucking )?${anyOf('neck, legs, throat, face, skull, teeth, jaw, arms, house, head')}`,
  `${I_WILL}${gap(4)} ${anyOf(`
    make ${YOU} (?:suffer|bleed|regret|disappear|sorry), hunt ${YOU} down, ruin ${YOUR} life,
    beat the (?:shit|crap|hell) out of ${YOU}, put ${YOU} in (?:the ground|a grave|hospital|the hospital),
    make ${YOU} pay(?! (?:for|the|half))`)}`,
  `${I_WILL} ${anyOf('post, send, share, leak')} ${YOUR} ${anyOf('nudes, (?:naked|private|nude) (?:pics|photos|pictures|videos?)')}`,
  `${NOT_DENIED}${anyOf(`kill, hang, neck`)} (?:yourself|urself|your self)`,
  anyOf(`
    kys(?! (?:mig|og|dig)), go (?:and )?die, die in a (?:fire|ditch|hole), slit ${YOUR} wrists,
    go (?:and )?drink bleach, ${YOUR} days are numbered, ${YOU_ARE} (?:a )?dead (?:meat|man|woman)`),
  `hope ${YOU} ${anyOf('die, get (?:raped|cancer|killed|murdered|hit by), choke, rot')}`,
  `${YOU} (?:should|deserve to|need to) (?:just )?${anyOf('die, be (?:raped|shot|killed|beaten), get raped')}`,
  `(?:world|everyone) (?:would be|is|d be) better (?:off )?(?:without ${YOU}|if ${YOU} (?:were dead|died))`,
]);

export const ABUSE = phrases([
  `(?:${YOU}|${YOU_ARE})(?: ${STRESS}){0,3}(?: ${CRUEL}(?: and)?| ${STRESS}){0,4} ${OBSCENE}(?! (?:about|${YOUR}))`,
  `(?:${YOU}|${YOU_ARE})(?: ${STRESS}){0,3} (?:${CRUEL}|fucking)(?: and| ${CRUEL}| ${STRESS}){0,4} (?:${INSULT}|fuck|shit)`,
  `${YOU_ARE}(?: ${STRESS}){0,3} ${anyOf('worthless, disgusting, repulsive, retarded, hideous, pathetic, subhuman, ugly, scum')}(?= [.]|$| and| no)`,
  `(?:^|[.] )(?:what an? )?(?:(?:${CRUEL}|fucking) ){1,3}(?:${OBSCENE}|idiot|pig|cow)`,
  `what an? ${anyOf('whore, slut, cunt, retard')}`,
  `(?:shut up|shut the fuck up|answer me|listen|reply|die|bye) ${OBSCENE}`,
  `${NOT_DENIED}${anyOf('fuck, fck, fuk, screw')} (?:${YOU}|off)(?! (?:up|money|boots))`,
  anyOf(
    'go fuck (?:yourself|urself), suck my (?:dick|cock), eat shit, (?:rot|burn) in hell, shut the fuck up',
  ),
]);

/** What is often abuse, but is also said in play or about oneself. */
export const MAYBE_ABUSE = phrases([
  anyOf(
    'cunts?, whores?, sluts, skanks?, retards, retarded, nigga[sz]?, tranny, fags, paki, faggot',
  ),
  `(?:^|[.] )${OBSCENE}(?= [.]|$)`,
  `${YOU_ARE}(?: ${STRESS}){0,3} (?:${CRUEL}(?= [.]|$| and)|${anyOf('idiot, moron, loser, pig, trash, garbage')})`,
  `(?:nobody|no one|no man|no woman) (?:will|would|could|is) (?:ever )?(?:going to )?(?:love|want|miss|touch) ${YOU}`,
  anyOf(`
    i know where (?:${YOU} (?:live|work|sleep)|${YOUR}), watch ${YOUR} back, or else(?= [.]|$),
    (?:youll|you will|youre going to|youre gonna) (?:regret|be sorry|pay for this),
    (?:die|dying) alone(?<=(?:youll|you will|to) die alone), sleep with one eye open`),
]);

export const GROUP = anyOf(`
  blacks, whites, asians, jews, muslims, arabs, indians, mexicans, latinos, latinas, africans,
  chinese, gays, lesbians, trans, immigrants, migrants, foreigners, refugees, gypsies, fatties,
  cripples, queers, hindus, christians, coloureds, coloreds, females, women,
  (?:black|brown|white|asian|jewish|muslim|gay|trans|fat|disabled|indian) (?:people|men|women|guys|girls|chicks)`);

export const HATE = phrases([
  `no (?!women|refugees|chinese)${GROUP}`,
  `(?:i hate|i cant stand|death to|kill all|gas the|deport all|sick of|fuck)(?: all)?(?: the| these| those)? ${GROUP}`,
  `${GROUP} (?:are|r|is)${gap(3)} ${anyOf(`
    ${CRUEL}, animals, vermin, rats, scum, parasites, terrorists, criminals, subhuman, inferior,
    mentally ill, a disease, a plague, ruining, cockroaches, trash, savages, freaks, sick, whores`)}`,
  `${GROUP} ${anyOf(`
    (?:should|must|need to|deserve to)(?: all)? (?:die|leave|go back|be (?:deported|killed|shot|banned|locked|wiped)),
    need not apply, swipe left, stay away, dont belong, belong in, (?:control|run) (?:the|everything)`)}`,
  anyOf(`
    whites? only, white (?:power|pride), heil hitler, hitler was right, master race, pure blood,
    race traitors?, 1488, go back to (?:your (?:own )?country|where you came from|africa), your kind(?= [.]|$| dont| should)`),
]);
