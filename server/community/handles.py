import secrets

ADJECTIVES = (
    "Amber", "Bold", "Brave", "Breezy", "Bright", "Calm", "Candid", "Cheery", "Clear", "Clever",
    "Coastal", "Coral", "Curious", "Dawn", "Eager", "Early", "Gentle", "Glad", "Golden", "Hardy",
    "Honest", "Hopeful", "Jolly", "Keen", "Kind", "Lively", "Loyal", "Lucky", "Mellow", "Merry",
    "Misty", "Nimble", "Patient", "Plucky", "Quiet", "Serene", "Silver", "Steady", "Sunny", "Wise",
)  # fmt: skip
BIRDS = (
    "Albatross", "Avocet", "Bittern", "Crane", "Curlew", "Dipper", "Dove", "Dunlin", "Egret",
    "Eider", "Falcon", "Finch", "Fulmar", "Grebe", "Gull", "Harrier", "Heron", "Ibis", "Jay",
    "Kestrel", "Kingfisher", "Kite", "Lapwing", "Lark", "Linnet", "Merlin", "Oriole", "Osprey",
    "Owl", "Petrel", "Pipit", "Plover", "Raven", "Robin", "Sandpiper", "Sparrow", "Swift", "Teal",
    "Tern", "Wren",
)  # fmt: skip


def generate_handle(digit_count: int) -> str:
    """Return a random handle such as QuietHeron42."""
    number = secrets.choice(range(10 ** (digit_count - 1), 10**digit_count))
    return f"{secrets.choice(ADJECTIVES)}{secrets.choice(BIRDS)}{number}"
