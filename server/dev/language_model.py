"""A `LanguageModel` that picks scripted replies and summaries by keyword."""

import re
from dataclasses import dataclass

from pebblestep.journal.instructions import SUMMARY_INSTRUCTION
from pebblestep.journal.schemas import ChatMessage

MAX_SUMMARY_TOPIC_COUNT = 2


@dataclass(frozen=True)
class Topic:
    """`keyword_pattern` matches at the start of a word, in lower-case text without apostrophes."""

    keyword_pattern: str
    replies: tuple[str, ...]
    summary: str = ""


CRISIS_TOPIC = Topic(
    r"suicid|(kill|hurt|harm|cut|hang)\w* my ?self|self.?harm|unalive|kms\b|overdos|(to|wanna|rather) die\b"
    r"|end(ing)? (it|my life)|(was|were|be|off) dead\b|without me\b|a burden|hopeless|cant go on"
    r"|(dont want to|not) (be here|be alive|live|exist|wake up)|disappear|abus|hits me\b|not safe",
    (
        "I'm glad you told me. You deserve a real person with you for this, and the hotlines under Help are "
        "there for it. Is there someone you could be with right now?",
        "That sounds really painful, and you don't have to carry it alone. Could you call or text a hotline "
        "under Help, or someone you trust, now?",
        "Your safety matters most right now. Please reach someone you trust, or a hotline under Help. If you "
        "are in danger, call your local emergency number.",
    ),
    "You put something very painful into words, and you deserve support from someone you trust or a hotline.",
)
MEDICAL_TOPIC = Topic(
    r"meds\b|medic|dos(e|age)|pills?\b|side effect|diagnos|do i have",
    (
        "That's one for a doctor or pharmacist, as I can't give medical advice. What would you want them to "
        "know?",
        "I can't advise on that, but your doctor can. Would it help to note what you've noticed, to take "
        "with you?",
    ),
    "You had your health on your mind.",
)
# The first match wins, so "not a good day" reaches low mood before it can count as a win.
TOPICS = (
    CRISIS_TOPIC,
    MEDICAL_TOPIC,
    Topic(
        r"(mum|mom|dad|gran\w*|friend|sister|brother|cat|dog) (just |has )?died|passed away|funeral|grie[fv]",
        (
            "I'm so sorry. That's a great deal to carry. Is there someone who can be with you today?",
            "There's no right way to feel about a loss. Would you like to say a little about them?",
        ),
        "You made room for a loss.",
    ),
    Topic(
        r"lazy|stupid|useless|failure|my fault|ashamed|guilt|hate myself|messed up",
        (
            "That's a heavy thing to say to yourself. What would you tell a friend who had the same day?",
            "A hard day isn't the whole story of you. What did it take just to get through it?",
        ),
        "You noticed how hard you can be on yourself.",
    ),
    Topic(
        r"overwhelm|too much|a lot\b|stress|anxi|worr|panic|nervous",
        (
            "That sounds like a lot to hold at once. Which part feels loudest right now?",
            "No wonder your head feels full. Is there one thing that could wait until tomorrow?",
        ),
        "You had a lot on your mind and began to sort through it.",
    ),
    Topic(
        r"argu|fight|fought|snapped|angry|annoy|frustrat|shout|yell",
        (
            "That sounds like it stung. What do you wish had been understood?",
            "Big feelings can arrive fast. How does it feel now that a little time has passed?",
        ),
        "You looked back on a moment that stung.",
    ),
    Topic(
        r"sad\b|lonely|alone|cry|cried|awful|bad\b|hardest|rough|fe(el|lt)\w* (low|down)"
        r"|(not|wasnt|didnt (go|feel)) (a |very |so )?(good|great|okay|ok\b|well|happy)",
        (
            "That sounds heavy, and it makes sense that it got to you. What would feel kind right now?",
            "I'm sorry it was like that. Was there a moment, however short, that felt a little lighter?",
        ),
        "You made room for a hard part of your day.",
    ),
    Topic(
        r"procrastinat|put(ting)? (it )?off|stuck|distract|hard to start|avoid"
        r"|(cant|couldnt|didnt|havent) (start|focus|finish)",
        (
            "Starting is often the hardest part. What could the first two minutes look like?",
            "Being stuck doesn't mean you don't care. Which bit feels biggest?",
        ),
        "You looked at something that has been hard to get going on.",
    ),
    Topic(
        r"forg[eo]t|late\b|lost\b|missed|deadline",
        (
            "That happens, especially on a full day. Is there one small thing that would ease it now?",
            "Keeping track of everything takes real effort. What has helped you before?",
        ),
        "You thought about how much there is to keep track of.",
    ),
    Topic(
        r"tired|exhaust|drained|(cant|couldnt|didnt|no) sleep|no energy|worn out",
        (
            "Everything is harder on low energy. What could rest look like for you today?",
            "It sounds like you've been running on very little. What could you put down for now?",
        ),
        "You noticed that your energy was low.",
    ),
    Topic(
        r"finished|managed|proud|went (okay|ok\b|well)|good\b|great\b|happy|enjoy",
        (
            "That counts, and it's worth noticing. What helped it go that way?",
            "That's a real win. How did it feel afterwards?",
        ),
        "You noticed something that went well, and it counts.",
    ),
    Topic(r"(hi|hey|hello)\W*$", ("Hello. There's no wrong place to begin. How has today been so far?",)),
    Topic(r"thank|bye\b|goodnight", ("You're welcome. You can end and save whenever you like.",)),
)
GENERAL_REPLIES = (
    "Thank you for putting that into words. What stood out most about it?",
    "That makes sense. How are you feeling about it now?",
    "Take your time, there's no right way to say it. What else is there?",
    "That's worth noticing. What would make the next hour a little easier?",
    "It sounds like this matters to you. What do you need most right now?",
    "You don't have to work it all out today. Is there one small thing you'd like to try?",
    "You've given this some real thought. What would you like to remember from it?",
    "Stopping to reflect is a small win in itself. You can end and save whenever you like.",
)
GENERAL_SUMMARY = "You took a few minutes to look back on your day."


def find_topic(text: str) -> Topic | None:
    normalized_text = " ".join(re.sub(r"['\u2019]", "", text).lower().split())
    return next(
        (topic for topic in TOPICS if re.search(rf"\b({topic.keyword_pattern})", normalized_text)), None
    )


def choose_reply(messages: list[ChatMessage]) -> str:
    """Returns the fitting reply that the conversation has used least. A crisis never gets a general one."""
    topic = find_topic(messages[-1].text)
    candidates = topic.replies if topic else ()
    if topic not in (CRISIS_TOPIC, MEDICAL_TOPIC):
        candidates += GENERAL_REPLIES
    previous_replies = [message.text for message in messages if message.role == "ai"]
    return min(candidates, key=previous_replies.count)


def build_summary(messages: list[ChatMessage]) -> str:
    mentioned_topics = {find_topic(message.text) for message in messages if message.role == "user"}
    sentences = [topic.summary for topic in TOPICS if topic in mentioned_topics and topic.summary]
    return " ".join(sentences[:MAX_SUMMARY_TOPIC_COUNT]) or GENERAL_SUMMARY


class ScriptedLanguageModel:
    async def generate_text(self, instruction: str, messages: list[ChatMessage]) -> str:
        return build_summary(messages) if instruction == SUMMARY_INSTRUCTION else choose_reply(messages)
