//! Resolves the spellings of a team's name to one team.

use std::collections::HashMap;

use serde::Serialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

pub const MAX_NAME_LENGTH: usize = 60;

/// One team a line: its display name, then its other spellings, separated by `|`.
const SPANISH_TEAMS: &str = include_str!("spanish_teams.txt");

#[derive(Debug, Clone, Serialize, ToSchema)]
pub struct TeamAlias {
    pub alias: String,
    pub team: String,
}

#[derive(Debug)]
pub struct TeamAliases {
    teams_by_key: HashMap<String, String>,
}

/// Reduces `name` to its letters and digits, in lower case and without accents.
pub fn normalize_name(name: &str) -> String {
    name.nfkd()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

impl TeamAliases {
    /// Combines the shipped aliases with `staff_aliases`, which take precedence.
    pub fn new(staff_aliases: &[TeamAlias]) -> Self {
        let mut teams_by_key = HashMap::new();
        for TeamAlias { team, .. } in staff_aliases {
            teams_by_key.insert(normalize_name(team), team.clone());
        }
        for line in SPANISH_TEAMS.lines() {
            let names: Vec<&str> = line.split('|').collect();
            for name in &names {
                teams_by_key.insert(normalize_name(name), names[0].to_owned());
            }
        }
        for TeamAlias { alias, team } in staff_aliases {
            teams_by_key.insert(normalize_name(alias), team.clone());
        }
        Self { teams_by_key }
    }

    /// Returns the display name of the team called `name`, or `None` for an unknown name.
    pub fn resolve_team(&self, name: &str) -> Option<&str> {
        self.teams_by_key
            .get(&normalize_name(name))
            .map(String::as_str)
    }

    /// Returns a key that is equal for all spellings of one team. An unknown name has its own key.
    pub fn get_team_key(&self, name: &str) -> String {
        normalize_name(self.resolve_team(name).unwrap_or(name))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_aliases(alias: &str, team: &str) -> TeamAliases {
        TeamAliases::new(&[TeamAlias {
            alias: alias.into(),
            team: team.into(),
        }])
    }

    #[test]
    fn resolves_the_csv_spelling_to_the_operator_spelling() {
        assert_eq!(
            TeamAliases::new(&[]).resolve_team("Ath Madrid"),
            Some("At. Madrid")
        );
    }

    #[test]
    fn ignores_case_accents_and_punctuation() {
        assert_eq!(
            TeamAliases::new(&[]).resolve_team("ATLETICO-MADRID"),
            Some("At. Madrid")
        );
    }

    #[test]
    fn does_not_resolve_a_name_that_only_resembles_a_team() {
        let aliases = TeamAliases::new(&[]);
        for name in [
            "Eibar (f)",
            "Betis Fem.",
            "At. Madrid B",
            "Sporting P.",
            "CD Extremadura",
        ] {
            assert_eq!(aliases.resolve_team(name), None, "{name}");
        }
    }

    #[test]
    fn staff_alias_makes_both_names_known() {
        let aliases = build_aliases("Man City", "Manchester City");
        assert_eq!(aliases.resolve_team("Man City"), Some("Manchester City"));
        assert_eq!(
            aliases.resolve_team("Manchester City"),
            Some("Manchester City")
        );
    }

    #[test]
    fn staff_alias_replaces_a_shipped_alias() {
        let aliases = build_aliases("Racing", "Racing Ferrol");
        assert_eq!(aliases.resolve_team("Racing"), Some("Racing Ferrol"));
    }

    #[test]
    fn shipped_names_are_distinct() {
        let name_count = SPANISH_TEAMS
            .lines()
            .flat_map(|line| line.split('|'))
            .count();
        assert_eq!(TeamAliases::new(&[]).teams_by_key.len(), name_count);
    }
}
