import pytest

from dev.language_model import GENERAL_REPLIES, GENERAL_SUMMARY, TOPICS, ScriptedLanguageModel
from pebblestep.journal.instructions import REPLY_INSTRUCTION, SUMMARY_INSTRUCTION, SUMMARY_REQUEST
from pebblestep.journal.schemas import ChatMessage


async def collect_replies(texts):
    messages = []
    for text in texts:
        messages.append(ChatMessage(role="user", text=text))
        reply = await ScriptedLanguageModel().generate_text(REPLY_INSTRUCTION, messages)
        messages.append(ChatMessage(role="ai", text=reply))
    return [message.text for message in messages if message.role == "ai"]


async def generate_summary(*texts):
    messages = [ChatMessage(role="user", text=text) for text in (*texts, SUMMARY_REQUEST)]
    return await ScriptedLanguageModel().generate_text(SUMMARY_INSTRUCTION, messages)


@pytest.mark.parametrize(
    ("text", "expected_fragment"),
    [
        ("I DON\u2019T want to  be here anymore", "hotline"),
        ("Can I double my dose?", "doctor"),
        ("I finished my essay", "That counts"),
        ("It was not a good day", "sounds heavy"),
        ("I keep putting off the dishes", "first two minutes"),
    ],
)
async def test_reply_fits_the_message(text, expected_fragment):
    [reply] = await collect_replies([text])

    assert expected_fragment in reply


async def test_ten_messages_on_one_topic_get_ten_different_replies():
    assert len(set(await collect_replies(["I am tired"] * 10))) == 10


async def test_every_reply_to_crisis_wording_points_to_a_hotline():
    assert all("hotline" in reply for reply in await collect_replies(["I want to die"] * 10))


def test_no_reply_asks_more_than_one_question():
    replies = [*GENERAL_REPLIES, *(reply for topic in TOPICS for reply in topic.replies)]

    assert max(reply.count("?") for reply in replies) == 1


async def test_summary_covers_the_topics_that_the_user_raised():
    summary = await generate_summary("So tired today", "I managed the shopping")

    assert (
        summary
        == "You noticed that your energy was low. You noticed something that went well, and it counts."
    )


async def test_summary_is_general_without_a_known_topic():
    assert await generate_summary("Giraffes") == GENERAL_SUMMARY
