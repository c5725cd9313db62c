import PropTypes from 'prop-types';

/** A segmented control. A select would close at once while a sheet of the app traps the focus. */
export function ChoiceField({ label, options, value, onChange }) {
  return (
    <fieldset className="choice-field">
      <legend>{label}</legend>
      <div>
        {options.map((option) => (
          <label key={option.value}>
            <input
              type="radio"
              name={label}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

const valuePropType = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

ChoiceField.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({ label: PropTypes.string, value: valuePropType }))
    .isRequired,
  value: valuePropType.isRequired,
  onChange: PropTypes.func.isRequired,
};

/** A labelled switch. */
export function SwitchField({ label, isOn, onChange }) {
  return (
    <label className="switch-field">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={() => onChange(!isOn)} />
    </label>
  );
}

SwitchField.propTypes = {
  label: PropTypes.string.isRequired,
  isOn: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
