/** The commonest words of other languages that are typed on these keys, without their accents. */
const BY_LANGUAGE = {
  german: `aber alle alles als also am an auch auf aus bald bei beim bin bis bist bitte da danke dann
    das dass dein deine dem den denn der des dich die diese dir doch du ein eine einem einen einer er
    es etwas fur ganz geht gehen gerne gibt gleich gut gute guten hab habe haben hallo hast hat hause
    heute hier ich ihm ihn ihr im immer in ist ja jetzt kann kannst kein keine komm komme kommst
    kommt leider liebe machen mal man mehr mein meine mich mir mit morgen muss nach nein nicht nichts
    noch nur oder schon sehr sein sich sie sind so spater um und uns viel vielen vom von vor wann war
    warum was weil wenn wer wie wieder will wir wird wo zu zum zur`,
  dutch: `aan al bedankt ben bij dag dan dank dat de dit een en even ga gaan gaat geen goed graag heb
    heeft het hij hoe hoi ik is je jij jou kan kom maar me mee met mijn moet naar nee niet nog nu of om
    ook op te tot uit van voor waar wat we weer wel wij wil ze zijn zo`,
  french: `a ai aller alors apres as au aujourdhui aussi aux avec avez avons beaucoup bien bientot bon
    bonjour bonne ca ce ces cest cette chez comme comment dans deja demain donc elle est et etre faire
    fait faut il ils jai jaime la le les leur lui ma mais merci mes moi mon ne non nous on ont ou oui
    par pas peu peut peux plus pour pourquoi quand que quel qui quil quoi sa sais salut sans se ses si
    soir son sont suis sur ta toi ton tous tout tres trop tu un une va vais vas veux viens votre vous y`,
  spanish: `adios ahora algo amigo aqui asi buen buena buenas bueno buenos casa como con cuando del dia
    dias donde el ella eres ese eso esta estas este esto estoy fue gracias ha hace hacer hasta hay hola
    hoy las lo los luego manana mas mi mis mucho muy nada no noche nos o para pero poco por porque
    puedo quien quiero ser sin soy su sus tambien tarde tengo tiene tienes todo todos una uno vamos
    vemos ver voy ya yo`,
  portuguese: `agora ainda amanha ao ate bem boa bom com depois do dos e ela ele em entao essa esse
    estou eu fazer foi hoje isso meu minha muito na nao noite obrigada obrigado oi ola onde os pode pra
    quando quem quero sao sem seu sim sou sua tambem tem tenho tudo uma vai voce vou`,
  italian: `adesso alla anche bene buona buongiorno che chi ci ciao come cosa dei della di domani dopo
    dove fare gli grazie hai ho i io lei mia mio molto nel nella oggi ora per perche piu poi quello
    questa questo sei sempre sono stai stasera sto ti tutti tutto vediamo voglio`,
  nordic: `ar at att av bara bare bra deg det dig din ett efter er fra fran har hej hei hem hjem hun hur
    hva hvad hvor hvordan idag ikke inte jag jeg kommer med meg men mig min mycket nar och og pa ska
    skal som tack tak takk til till vad var vi vil vill`,
  finnish: `ei etta han huomenna hyva hyvaa jos kanssa kiitos kun kuuluu mina mita moi mutta niin nyt ole
    olen olet oli sina sitten tama voi`,
  slavic: `ale bardzo bedzie bo by byc cie co czy czesc dla dobra dobre dobro dobry dziekuje dzien dzis
    hvala jak jako jest jestem jsem jsi jutro juz kako kde kiedy mam masz mnie moze nie od po pro sam
    sie su tego to ty tylko tym u w z za`,
  romanian: `acum ai bine buna care cu cum dar faci foarte mai maine multumesc pe pentru sunt`,
  hungarian: `az csak egy hogy holnap igen jo koszonom mar nagyon nem szia vagy vagyok`,
  turkish: `ama bana bir biz bu bugun cok daha degil evet gibi icin ile iyi merhaba nasil nasilsin sen
    seni sonra tamam tesekkurler ve yarin yok`,
  malay: `ada akan aku anda apa belum besok bisa dari dengan ini itu juga kabar kami kamu kasih ke kita
    lagi makan mau nanti pagi saya selamat sudah terima tidak untuk yang`,
  tagalog: `ako ang ano ay ba bukas hindi ikaw ito ka kami ko kumusta lang mga mo naman ng salamat siya
    tayo`,
  hindi: `aaj aap abhi acha aur bahut bhi ghar hain hoon hum kal kar kaise ki kya mein mera mujhe nahi
    raha rahe tha theek tum yeh`,
  swahili: `asante habari kesho kwa leo mimi ni sana wa wewe`,
};

export const FOREIGN_WORDS = new Set(
  Object.values(BY_LANGUAGE).flatMap((words) => words.split(/\s+/)),
);
