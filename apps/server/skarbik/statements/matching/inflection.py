"""Lists the forms in which a Polish name appears in a transfer title. All text is folded."""

import re

# Each line holds names that one child may go by.
NAME_VARIANTS = [
    line.split()
    for line in """
    agnieszka aga
    aleksander olek alek
    aleksandra ola
    alicja ala
    amelia amelka
    anna ania
    antoni antek antos
    antonina tosia
    barbara basia
    bartosz bartlomiej bartek
    dorota dorotka
    elzbieta ela
    emilia emilka
    franciszek franek franio
    gabriela gabrysia gabi
    grzegorz grzes grzesiek
    hanna hania
    helena helenka hela
    ignacy ignas
    izabela iza
    jadwiga jadzia
    jakub kuba
    jan janek jas jasiek jasio
    jerzy jurek
    joanna asia
    jozef jozek jozio
    julia julka
    katarzyna kasia
    kazimierz kazik
    krzysztof krzys krzysiek
    leon leos
    liliana lila lilka
    maciej maciek
    magdalena magda
    maja majka
    maksymilian maks
    malgorzata gosia malgosia
    maria marysia
    michalina misia
    natalia natalka
    piotr piotrek piotrus
    przemyslaw przemek
    stanislaw stas staszek
    stefania stefcia
    szymon szymek
    tadeusz tadek tadzio
    tomasz tomek
    tymoteusz tymek
    urszula ula
    wiktoria wika
    witold witek
    wladyslaw wladek
    wojciech wojtek
    zofia zosia
    zuzanna zuzia zuza
    """.strip().splitlines()
]

# The first pattern that matches a name gives its stem and its case endings.
DECLENSIONS = [
    (re.compile(r"(.+(?:sk|ck|dzk))[ia]"), ["i", "a", "iego", "iej", "iemu", "im", "ich"]),
    (re.compile(r"(.+[aeiouy])ja"), ["i", "ji", "je"]),
    (re.compile(r"(.+i)a"), ["", "i", "e"]),
    (re.compile(r"(.+)a"), ["y", "i", "e", "ie", "ej"]),
    (re.compile(r"(.+i)"), ["ego", "emu", "m"]),
    (re.compile(r"(.+)y"), ["a", "ego", "emu", "ym", "ych"]),
    (re.compile(r"(.+)o"), ["a", "u", "i", "y"]),
    (re.compile(r"(.+s)"), ["a", "ia", "owi", "iowi", "em", "ow"]),
    (re.compile(r"(.+)"), ["a", "owi", "em", "iem", "ow"]),
]
# Marek becomes Marka, Pawel Pawla and Kacper Kacpra.
MOBILE_VOWEL = re.compile(r"(.{2,}?)i?e([klrc])")


def list_name_forms(name: str) -> set[str]:
    forms = {name}
    for pattern, endings in DECLENSIONS:
        if match := pattern.fullmatch(name):
            forms.update(match[1] + ending for ending in endings)
            break
    if match := MOBILE_VOWEL.fullmatch(name):
        forms.update(match[1] + match[2] + ending for ending in ["a", "owi", "iem", "em"])
    return forms


def list_first_name_forms(first_name: str) -> set[str]:
    variants = next((names for names in NAME_VARIANTS if first_name in names), [first_name])
    return {form for variant in variants for form in list_name_forms(variant)}
