export const tips = {
    morning: {
        a: "Good morning! Outside first, cuddles second. I can't hold on for long after waking.",
        b: "Keep a little of my breakfast in your pocket. It makes fine pay for good ideas.",
        c: "Mornings that start the same way help me work out what comes next.",
    },
    day: {
        a: "Forgot to log something? Hold its button down and pick an earlier time.",
        b: "If I'm lying quietly, that's a great moment to tell me how clever I am.",
        c: "Put half my toys away. Next week they'll be brand new to me.",
    },
    evening: {
        a: "Wild and nippy in the evening often just means tired. Help me wind down.",
        b: "Sniffing and chewing calm me more than chasing does.",
        c: "Put your shoes and my lead by the door now. Night-time you will be grateful.",
    },
    night: {
        a: "Keep night trips dull: dim light, few words, straight back to bed.",
        b: "I sleep better when I can hear you breathing nearby.",
        c: "These broken nights don't last for ever. Thank you for getting up.",
    },
    potty: {
        a: "Reward me right where I went, so I know what it was for.",
        b: "Stay out a minute afterwards, or I'll learn that going ends the fun.",
        c: "The same door and the same spot make it easier for me to remember.",
    },
    accident: {
        a: "It happens to all of us. Clean up quietly, and we'll try again next time.",
        b: "Sniffing and circling is often how I say it's nearly time.",
        c: "Thanks for noting it. A few of these can show a pattern in Trends.",
    },
    meal: {
        a: "Yum! Many of us like a trip outside soon after eating.",
        b: "Let me eat in peace, and I'll be relaxed about people near my bowl.",
        c: "Scatter a few pieces for me to find. My nose loves a job.",
    },
    walk: {
        a: "Let me sniff. That's how I read the local news.",
        b: "If I sit and stare, I'm taking it all in. We don't have to get far.",
        c: "Whenever I look up at you, let me know you noticed.",
    },
    nap: {
        a: "Shh. I'm sorting out everything I learned today.",
        b: "While I'm asleep, you could put your feet up too.",
        c: "When I wake up, the first stop is usually outside.",
    },
    train: {
        a: "A minute or two is plenty. Stop while I still want more.",
        b: "If I miss twice, make it easier. Getting it right is how I learn.",
        c: "Try it in another room next. To me, that's a whole new trick.",
    },
    note: {
        a: "Write down the small things. I won't be this little for long.",
        b: "A photo beside the same toy each week shows how fast I grow.",
        c: "Your notes help whoever looks after me next.",
    },
    done: {
        a: "The whole routine, done! What a team we are.",
        b: "Every step ticked. I'd give you a treat if I had pockets.",
        c: "Days like this are how I learn that I'm home.",
    },
};
