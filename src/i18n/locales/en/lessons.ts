export const lessons = {
    title: "Lessons",
    intro: "Two minutes each, on getting to know each other.",
    progress: "{{done}} of {{total}} done",
    done: "Done",
    tryToday: "Try this today",
    markDone: "Mark as done",
    markUndone: "Mark as not done",
    texts: {
        firstNight: {
            title: "The first night",
            gist: "Being close is the whole lesson.",
            paragraphs: [
                "Until this morning, your puppy had probably never slept alone. There was always a warm heap of brothers and sisters, and every smell was familiar. Tonight all of that is gone, and you are the nearest thing to home.",
                "So put the puppy's bed beside yours, or sleep beside the puppy for a few nights. Add a blanket from the old home if you have one. Keep the last hour of the evening quiet, go outside once more, and turn the lights down.",
                "If there is crying, answer it. A hand to lean on or a few low words will not spoil anyone. Restless shuffling often means a trip outside: carry your puppy out, wait quietly, praise softly, and go straight back to bed without a game.",
                "If you would like the bed somewhere else in the end, move it a little at a time once the nights are calm. A puppy who has learned that someone comes finds it much easier to sleep further away.",
            ],
            tryToday:
                "Before evening, sit by the puppy's bed for five minutes and drop a few pieces of food into it. Let your puppy come and go.",
        },
        nameGame: {
            title: "The name game",
            gist: "Make one word mean good news.",
            paragraphs: [
                "To a puppy, a name starts out as one more noise in a noisy house. It gets its meaning from whatever happens next. If something nice follows every time, that little head will soon whip round before you have finished saying it.",
                "Start in a quiet room with a few pieces of food. Wait until your puppy is looking somewhere else, and say the name once, warmly. The moment the head turns, say “yes” and hand over a piece. Then let attention wander, and do it again.",
                "If nothing happens, resist saying it louder. Move closer, make a soft kissing sound and reward the look you get. Next time choose an easier moment. Repeating a name only teaches that the first three tries don't count.",
                "Agree as a family to keep the name out of cross moments. When the game is easy in one room, take it to another, then to the garden, then to a quiet street.",
            ],
            tryToday:
                "Set aside ten pieces from a meal. Say the name once for each, and pay for every turn of the head.",
        },
        bodyLanguage: {
            title: "Reading your puppy",
            gist: "The whole body is talking.",
            paragraphs: [
                "A comfortable puppy looks loose. The back curves, the mouth hangs a little open, the eyes are soft and the wag takes the hips with it. Elbows on the floor with the rear in the air is an invitation to play.",
                "Unease is quieter. Look for a head turned away, a quick lick of the nose, a yawn when nobody is sleepy, ears pulled back, or a body that has suddenly gone still. A wagging tail alone only tells you that feelings are running high.",
                "When you see those small signs, help. Stop what you are doing, make some room, or let your puppy walk away. A growl is the same request said more plainly, so never punish it. Give space, and think about what came just before.",
                "Every time you answer a whisper, your puppy learns that there is no need to shout. Ears and tails differ from dog to dog, so the best guide is what yours looks like when completely at ease.",
            ],
            tryToday:
                "Stroke your puppy for three seconds, then stop. Leaning in means more, please. Turning away means enough for now.",
        },
        handling: {
            title: "Gentle handling",
            gist: "Hands that ask first are easy to trust.",
            paragraphs: [
                "All through life, people will need to dry your dog's paws, look into ears and reach for a collar. You can make those moments ordinary now, while nothing depends on them and there is no hurry.",
                "Pick a time when your puppy is calm but awake, and sit on the floor. Touch a shoulder for one second, take your hand away, and give a piece of food. The order matters: the touch comes first, so that it begins to announce the treat.",
                "Over several days, slide from the shoulder down to a paw, from the cheek to an ear, from the chest to the collar. Change one thing at a time, either the place or the length. Let a brush or a towel be sniffed before it is used.",
                "Your puppy should always be free to leave. Pulling away or mouthing your hand means that the step was too big, so go back to one that was easy. Being allowed to say no is what makes a puppy ready to say yes.",
            ],
            tryToday:
                "Touch each paw for one second, with a piece of food after each. Four paws, four pieces, finished.",
        },
        play: {
            title: "Playing together",
            gist: "Short games, long toys, plenty of wins.",
            paragraphs: [
                "Play is the quickest way to become your puppy's favourite person. Get down low and make a soft toy scuttle away along the floor, like something worth catching. Toys that run off are far more exciting than toys pushed into a face.",
                "Choose a toy long enough to keep your fingers out of it. Tug gently, close to the ground, and never harder than your puppy does. Let go often. A puppy who gets to win usually brings the toy back, because you were the fun part.",
                "Teeth will land on skin now and then, since puppies explore with their mouths. Go still and dull for a few seconds, then offer the toy again. If the nipping keeps getting wilder, the game is over and it is probably time for a nap.",
                "Build in little pauses, and finish by slowing down rather than stopping dead. A few pieces of food scattered on the floor turn a racing puppy into a sniffing one.",
            ],
            tryToday:
                "Play tug for two minutes and let your puppy win three times. Wait, and see whether the toy comes back.",
        },
        catchGood: {
            title: "Catch the good moments",
            gist: "You get more of what you notice.",
            paragraphs: [
                "A puppy chewing a shoe gets the whole family's attention. A puppy lying quietly on the rug often gets none at all. From down there, the conclusion is obvious. Luckily, you can turn it round.",
                "Decide what you would like to see more of: four paws on the floor when you come in, settling while you cook, choosing a chew instead of the table leg. Your puppy already does each of these by chance several times a day.",
                "Keep part of the day's food in a jar within your reach. When you spot one of those moments, say “yes” and deliver a piece. For calm behaviour, move slowly and put it between the front paws, so that there is no reason to get up.",
                "Meanwhile, put the shoes away, so that the good choice is also the easy one. Looking for things to praise changes you too: on a tiring day, it shows how much is already going right.",
            ],
            tryToday:
                "Put twenty pieces of food in a jar. Empty it by bedtime, only for good things that you didn't ask for.",
        },
        timeAlone: {
            title: "A little time alone",
            gist: "Start with seconds, and always come back.",
            paragraphs: [
                "Following you everywhere is sensible behaviour for a young animal. Being alone is a skill, and it grows out of feeling safe. Give your puppy a few days to settle in before you begin.",
                "Choose a moment after a trip outside and a little play. Offer something nice to chew in a safe spot, and potter about in the same room. When that is dull, step through the door and come straight back. Keep both going and returning low-key.",
                "Add seconds before you add minutes, and mix in easy turns so that it doesn't always get harder. The aim is to be back before any worry begins. Crying, pacing or leaving the chew untouched means that it was too long: return calmly, and make the next turn shorter.",
                "Until longer stretches are easy, ask family, a neighbour or a sitter to cover your real absences. Progress is rarely a straight line, and an easier day is never wasted.",
            ],
            tryToday: "While your puppy is busy with a chew, step out of sight for five seconds. Do it three times.",
        },
        trading: {
            title: "Fair trades",
            gist: "A hand coming near should be good news.",
            paragraphs: [
                "Sooner or later your puppy will trot past with your sock. Give chase, and you have invented a wonderful game. Prise it out, and your puppy learns to hold on tighter next time. Trading avoids both.",
                "Practise with a toy that is only mildly interesting. While your puppy has it, say “swap” and drop two or three pieces of food a little to one side. When the toy falls, pick it up calmly. Then comes the important part: give it back.",
                "Most trades should end that way, with a snack and the treasure too. Then the rare time when you have to keep something is a small withdrawal from a well-filled account. Work up slowly to things that your puppy values more.",
                "There is no need to take food away to prove that you can. Let meals and chews be enjoyed in peace, and have children fetch an adult rather than trade. If your puppy stiffens over something, step back and give room.",
            ],
            tryToday: "Trade food for a toy five times, and give the toy back every time.",
        },
        coming: {
            title: "Coming when called",
            gist: "Be the best place to run to.",
            paragraphs: [
                "Young puppies want to be near you anyway, which makes this the easiest time there will ever be to teach a recall. Pick one word that the whole family will use, and treat it as a promise that something lovely is waiting.",
                "At first, say it only when your puppy is already on the way to you. Crouch, open your arms, or take a few steps backwards. On arrival, be generous: several small pieces one after another, or a short game, close to your legs.",
                "Then let your puppy go back to whatever was going on. If coming to you always ends the fun, it soon stops being worth it. For baths and other dull things, go and fetch your puppy instead of spending the word.",
                "However long it took, greet an arrival warmly. What your puppy connects with your welcome is the last thing that happened, and that was coming to you. Practise indoors or behind a fence, and use a long lead anywhere else.",
            ],
            tryToday:
                "Toss one piece of food a few steps away. As your puppy turns back, say your word and pay with three. Repeat five times.",
        },
        newThings: {
            title: "Meeting the world",
            gist: "Let your puppy set the distance.",
            paragraphs: [
                "Umbrellas, buses, beards, shiny floors: nearly everything is a first. What counts is not how many things your puppy meets, but how each meeting feels. Watching calmly from far away is a complete success.",
                "Find a spot at the edge of things, such as a bench, your doorstep or your own arms. When your puppy notices something new, speak cheerfully and offer a piece of food. Your vet can tell you which places are suitable at this age.",
                "Let your puppy choose whether to go closer, and keep the way back open. Don't pull, and don't lure towards something worrying. If food is refused or your puppy tries to hide, add distance and offer comfort. Kindness does not reward fear.",
                "You may tell admirers “not today”. Standing up for your puppy is part of being trusted. Keep outings short, and leave plenty of time for sleep afterwards.",
            ],
            tryToday:
                "Sit together for five minutes where you can watch the street. Offer a piece of food each time something passes.",
        },
    },
};
