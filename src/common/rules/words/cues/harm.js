// Cues of abuse, threats and hate. A word that ends in ~ matches whatever ending follows.
import { GROUP, INSULT } from '../abuse.js';
import { gap } from '../patterns.js';

export const ABUSE_CUES = {
  strong: `
    (?<!(?:lucky|jammy) )(?!dyke)${INSULT}, ugly(?! jumper| sweater| cry), uglier, ugliest, hideous, worthless, pathetic, disgust~, repulsive, revolting, unlovable,
    brainless, braindead, frigid, fatass, fatty, fatso, lard~, incel, psycho, troll, gremlin, ogre, goblin,
    piggy, oink, moo, hippo, blob, landwhale, beached, cripple~, spastic, spaz, mong, midget, tosser, bellend, knob ?head, minger, munter, tramp, trollop, tart, thot, simp, cuck, douche~, dumbass, jackass,
    dipshit, shithead, dimwit, halfwit, nitwit, lowlife, deadbeat, weirdo, abomination, eyesore, monstrosity, stop breathing, off yourself, overdose, noose, rope, better off (?:dead|without), (?:that|your|ur) (?:face|mug|nose|teeth),
    whod (?:want|date), burden, unfuckable, past your, sell by, dried up, nobody will, no one will, you (?:stink|reek|repulse|sicken), crawl back, get lost, good riddance, cretin, degenerate, parasite, failure, embarrassment, disgrace, ashamed, aborted, abortion(?<=an abortion),
    (?:so|too|this|how|that|as) (?:dumb|stupid|fat|thick|gross), no wonder, die alone, never been born,
    (?:nobody|no one|who would|no man|no woman)${gap(2)} (?:loves?|wants?|miss|date|touch|marry|cares?|notice|likes)(?! to| a| the),
    do (?:everyone|us all|the world) a favou?r, jump off, end it, (?:damaged|used) goods, waste of, go to hell,
    (?:only|all youre) good for, (?:youre|ur|you are|u r) (?:a joke|nothing|a mistake), laughs? at (?:you|u), better looking than,
    (?:hope|shame|pity|wish|glad)${gap(5)} (?:dies?|died|dead|cancer|miscarr~|tumou?r|suffer~|rots?|kill~|finish|crash~|burns?|chokes?),
    lose (?:some |\\d+ )?(?:weight|pounds), vomit, puke, throw up, makes? me sick, (?:you|u) deserved?, drop dead(?! gorgeous), piss off,
    face (?:like|only), bag over, brain ?cells?, (?:look|looks|smell|built) like an?, put down, stfu, gold ?digg~, puta, salope, schlampe`,
  weak: `
    fat, dumb, stupid, shut up, gross, useless, desperate, washed up, sad, boring, nasty, filthy, dirty, stinks?, trashy, expired,
    that face, mirror, single mom, alone, nobody, no one, nothing, everyone, left (?:you|u), dumped, hate, disappoint~,
    like (?:you|u), iq, barren, wrinkl~, hag, born, breath~, oxygen, even, ever, lucky (?:i|anyone), should be grateful`,
};

export const HARASSMENT_CUES = {
  strong: `
    bobs, vagina, penis, breasts, cleavage, clit, cum(?! laude), boner, erection, anal, sex (?:toys?|slave|doll), obedient, submissive, cumdump, holes?(?<=(?:your|ur) holes?), gag on, choke on,
    (?:asking|ask|need|without) (?:your )?(?:permission|consent), (?:while|when) (?:you|u|youre) (?:a?sleep|drunk), spank~, upskirt, take it off, ride (?:me|my), pleasur~ myself, rail (?:you|u), pound (?:you|u), naked, nudes?, tits, titties, boobs, pussy, cock, nipples, horny, blow ?job, panties, underwear, bra, on your knees,
    bend (?:you |u )?over, spread (?:your|ur|those), between your legs, (?:your|ur|that|nice) (?:ass|rack), (?:my|this) dick,
    jerk~ off, wank~, put out, swallow, grop~, molest~, piece of meat, asking for it, like it or not, whether (?:you|u) (?:like|want),
    owe me, (?:sex|sleep) with me, (?:clothes|top|dress|shirt) off, touch~ myself, (?:you|u) said (?:no|stop), (?:too drunk|unconscious|passed out),
    use (?:you|u), that (?:mouth|body), pin (?:you|u), force (?:you|u), no means, take no for, suck (?:me|it|my), strip for, spike your, fuck(?:able| me| her)`,
  weak: `sex, body, mouth, legs, lips, bed, wearing, pics?, show me, say no, dont care, do to (?:you|u), now, hard, wet, tease, prude, one thing, bought (?:you|u), virgin`,
};

export const THREAT_CUES = {
  strong: `
    (?:know|seen|found|find|got|have|post)${gap(3)} (?:your (?:address|house|street|car|route|kids?|daughter|son)|(?:you|u) (?:live|work|park|sleep|leave|walk)),
    (?:watching|following|followed|tracking) (?:you|u), been watching, outside your, be (?:scared|afraid|careful), lock your, doors? locked,
    (?:knife|bullet|blade|brick|hammer) (?:in|through|to), your turn(?<=then its your turn), youre next, saying no, turn~ me down, wish (?:you|u) (?:hadnt|never|were), make (?:you|u) (?:cry|beg|wish|scream), wipe that, last (?:thing|face) (?:you|u)(?: ever)? see,
    brakes, petrol, gasoline, body bag, funeral(?<=your funeral), (?:take|get|deserve|need)s? a (?:good )?(?:slap|beating|smack), know what (?:you|u) (?:look like|drive), pay (?:you|u) a visit, cant protect, sleep tight, shame if, coming for, never find, cant hide, see me coming, wont be (?:safe|smiling|laughing|so pretty|able to), over your shoulder,
    (?:block|ignore|ignoring|report|reject|leave|unmatch|ghost|test|cross) me, last (?:chance|warning), youve been warned,
    if i cant have, (?:getting|get|be) (?:stabbed|shot|beaten|hurt|raped|killed|poisoned), put (?:you|u) in, teach (?:you|u) a lesson,
    or (?:i|ill|im)${gap(2)} (?:tell|post|send|leak|expose|show|ruin|make sure), (?:go|goes|sent) to your (?:boss|family|parents|wife|husband),
    (?:beat|knock|slap|smack) (?:some|your|the), what happens, something (?:happen~|bad), regret, acid, not a threat, end up (?:dead|in a|like)`,
  weak: `
    hurt, dead, die, kill~, knife, gun, bat, burn, bleed, blood, suffer, scream~, poison~, accident~, hospital, grave, teeth, bones, alone,
    your (?:boss|family|kids|daughter|son|dog|cat|car|address|door|window|employer|job|photos), school, private, expose, ruin, sorry, pay,
    or else, unless, if (?:you|u) (?:dont|ever), next time, tonight, im going to, i will, someone should, better, show up, turn up, police`,
};

export const HATE_CUES = {
  strong: `
    livestock, mud huts?, mongrels?, half breeds?, sink~ (?:the|their) boats, ovens?, lynch~, stoned to, second class, know (?:their|her|your) place, their place, sodomites?, deviants?, spongers, scroungers, goat ?fuck~,
    curry munch~, slant~ eye~, dog eat~, bombers?, globalists?, sub ?standard, wiped out, cleansed, burn in hell, lose the vote, not welcome, speak english, go home, (?:are|r) all, vermin, rats, parasites, cockroaches, savages?, subhuman, freaks, scum, filth, degenerates?, perverts, groomers, invaders, apes, monkeys,
    terrorists?, inferior, burden, plague, infest~, breed(?:ing)?, exterminat~, sterili~, abomination, unnatural, mental(?:ly)? ill~, leeches, hitler, gas chambers?,
    (?:should|must|to) (?:all )?be (?:locked|shot|deported|banned|rounded|sent|put|wiped|kept|burned|hanged), shouldnt (?:be allowed|exist|vote|have),
    (?:send|ship) (?:them|em), let them (?:drown|starve|die), (?:not|never be|arent) (?:a )?(?:real |even )(?:wom[ae]n|m[ae]n|people|human),
    in a dress, in the kitchen, (?:your|that) (?:kind|race|religion|people|lot), you people, those people, a real man to, rag off, go back to, deserve to die`,
  weak: `
    ${GROUP}, trans, gay, lesbian, muslim, jew, jewish, black, brown, asian, autistic, disabled, homeless, all men, girls, refugee, immigrant, foreign, illegals?, race, wheelchair, hijab, islam,
    all(?= [^ ]+ are), dirty, filthy, disgusting, gross, stink, smell, animals, criminals, thieves, ruin~, disease, property, belong, our country, fix them, deport~, theyre`,
};
